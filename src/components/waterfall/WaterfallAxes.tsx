import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { FRAME_SIZE } from '@/src/dsp/frame';
import { convertHzToPosition } from '@/src/dsp/spectrum/logAxis';
import { WATERFALL_ROW_COUNT } from '@/src/dsp/waterfall/waterfall';
import { ANALYSIS_SAMPLE_RATE } from '@/src/hooks/analysis/sampleRate';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { palette, radius, spacing } from '@/src/theme';

import { AxisLabel } from '../plot/AxisLabel';
import { AppText } from '../ui/AppText';
import type { PlotSize } from '../ui/PlotArea';

export const FREQUENCY_AXIS_HEIGHT = 30;
const LABEL_Y = 14;
const TICK_HEIGHT = 5;
const FREQUENCY_MARKS_HZ = [50, 100, 200, 500, 1000, 2000, 5000];
const TIME_MARKS_SECONDS = [5, 10, 15];
const HISTORY_SECONDS = (WATERFALL_ROW_COUNT * FRAME_SIZE) / ANALYSIS_SAMPLE_RATE;

/** `width` and `height` are those of the heatmap, which starts below the frequency axis. */
export function WaterfallAxes({ width, height }: PlotSize): ReactElement {
  const { t } = useTranslation();
  const { formatAxisHz } = useMeasurementFormatters();
  return (
    <View style={styles.overlay}>
      <AxisLabel text={formatAxisHz(MIN_FREQUENCY_HZ)} x={spacing.xs} y={LABEL_Y} anchor="start" />
      {FREQUENCY_MARKS_HZ.map((frequencyHz) => {
        const x = width * convertHzToPosition(frequencyHz);
        return (
          <Fragment key={frequencyHz}>
            <AxisLabel text={formatAxisHz(frequencyHz)} x={x} y={LABEL_Y} />
            <View style={[styles.tick, { left: x - 0.5 }]} />
          </Fragment>
        );
      })}
      <AxisLabel
        text={`${formatAxisHz(MAX_FREQUENCY_HZ)}Hz`}
        x={width - spacing.xs}
        y={LABEL_Y}
        anchor="end"
      />
      {TIME_MARKS_SECONDS.map((seconds) => (
        <View
          key={seconds}
          style={[
            styles.timeMark,
            { top: FREQUENCY_AXIS_HEIGHT + (height * seconds) / HISTORY_SECONDS },
          ]}
        >
          <AppText variant="axis">{t('measure.seconds', { value: seconds })}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  tick: {
    position: 'absolute',
    top: FREQUENCY_AXIS_HEIGHT - TICK_HEIGHT,
    width: 1,
    height: TICK_HEIGHT,
    backgroundColor: palette.inactive,
  },
  timeMark: {
    position: 'absolute',
    right: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
    transform: [{ translateY: '-50%' }],
  },
});
