import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { SEMITONES_PER_OCTAVE } from '@/src/dsp/notes';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { roundToSliderStep } from '@/src/hooks/generator/frequencySteps';
import { useGeneratorFrequency } from '@/src/hooks/generator/useGeneratorFrequency';
import { useSliderGesture } from '@/src/hooks/generator/useSliderGesture';
import type { SliderState } from '@/src/hooks/generator/useSliderState';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppSelector } from '@/src/hooks/useStore';
import { soundSettingsSlice } from '@/src/store/playback/soundSettingsSlice';
import { palette, radius, spacing } from '@/src/theme';

import { AxisLabel } from '../plot/AxisLabel';

import { computeTickX, LABELED_TICKS_HZ, SliderTicks, TICK_AREA_HEIGHT } from './SliderTicks';

/** Leaves room for a finger beyond each end, clear of the system's edge gestures. */
export const TRACK_INSET = 28;
const THUMB_WIDTH = 10;
const LABEL_AREA_HEIGHT = 20;
const SEMITONE_RATIO = 2 ** (1 / SEMITONES_PER_OCTAVE);

/** The full-width logarithmic slider. A screen reader adjusts it by semitones. */
export function FrequencySlider({ state }: { state: SliderState }): ReactElement {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const { formatAxisHz } = useMeasurementFormatters();
  const { saveFrequency } = useGeneratorFrequency();
  const savedHz = useAppSelector((root) => soundSettingsSlice.selectValue(root).generatorHz);

  const { position, isDragging } = state;
  const length = useWindowDimensions().width - 2 * TRACK_INSET;
  const track = { startX: TRACK_INSET, length };
  const gesture = useSliderGesture(state, track);

  const litStyle = useAnimatedStyle(() => ({ width: TRACK_INSET + position.get() * length }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: isDragging.get() ? palette.accent : palette.text,
    transform: [{ translateX: position.get() * length }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const ratio = nativeEvent.actionName === 'increment' ? SEMITONE_RATIO : 1 / SEMITONE_RATIO;
    saveFrequency(roundToSliderStep(savedHz * ratio));
  }

  // iOS gives the adjustable trait to this accessibilityRole only, and not to role="slider".
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('generator.frequency')}
        aria-valuetext={formatFrequency(savedHz)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.slider}
      >
        <SliderTicks track={track} color="inactive" />
        <Animated.View style={[styles.litTicks, litStyle]}>
          <SliderTicks track={track} color="accent" />
        </Animated.View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
        {LABELED_TICKS_HZ.map((tickHz) => (
          <AxisLabel
            key={tickHz}
            text={formatAxisHz(tickHz)}
            x={computeTickX(tickHz, track)}
            y={TICK_AREA_HEIGHT + LABEL_AREA_HEIGHT / 2}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: TICK_AREA_HEIGHT + LABEL_AREA_HEIGHT,
    marginTop: spacing.md,
    overflow: 'hidden',
  },
  litTicks: { position: 'absolute', top: 0, left: 0, overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    top: 0,
    left: TRACK_INSET - THUMB_WIDTH / 2,
    width: THUMB_WIDTH,
    height: TICK_AREA_HEIGHT,
    borderRadius: radius.pill,
  },
});
