import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '@/src/api/generated';
import { findPresetTone, isHighPitched } from '@/src/data/tones';
import type { PresetTone } from '@/src/data/tones';
import type { Waveform } from '@/src/data/waveforms';
import { useSoundToggle } from '@/src/hooks/playback/useSoundToggle';
import { useFormatters } from '@/src/hooks/useFormatters';
import { BUTTON_HEIGHT, palette, radius, spacing } from '@/src/theme';

import { HighPitchNotice } from '../tones/HighPitchNotice';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { ToneWave } from './ToneWave';

interface ToneButtonProps {
  preset: PresetTone | undefined;
  hz: number;
  waveform: Waveform;
}

function ToneButton({ preset, hz, waveform }: ToneButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const { isPlaying, togglePlayback } = useSoundToggle(
    preset ? { kind: 'tone', toneId: preset.id } : { kind: 'frequency', hz, waveform },
  );
  const name = t(preset ? preset.nameKey : `tones.waveformNotes.${waveform}`);
  const frequencyText = (preset?.layers ?? [{ hz }])
    .map((layer) => formatFrequency(layer.hz))
    .join(' + ');

  return (
    <Touchable
      aria-label={`${t(isPlaying ? 'common.stop' : 'common.play')}: ${name}, ${frequencyText}`}
      onPress={togglePlayback}
      style={[styles.button, isPlaying && styles.playingButton]}
    >
      <Icon name={isPlaying ? 'stop' : 'play'} size={26} color="accent" />
      <View style={styles.text}>
        <AppText variant="value" style={styles.frequency}>
          {frequencyText}
        </AppText>
        <AppText variant="caption" color="secondary">
          {name}
        </AppText>
      </View>
      <ToneWave frequencyHz={hz} waveform={waveform} />
    </Touchable>
  );
}

interface TonePlayerProps {
  tone: Pick<FeedPost, 'toneId' | 'toneHz' | 'toneWaveform'>;
  /** A control beside the player. */
  children?: ReactNode;
}

/** The tone of a post or draft, if it has one. A preset that this app lacks plays its `toneHz`. */
export function TonePlayer({ tone, children }: TonePlayerProps): ReactElement | null {
  const preset = tone.toneId === null ? undefined : findPresetTone(tone.toneId);
  const hz = preset?.layers[0].hz ?? tone.toneHz;
  if (hz === null) return null;
  const waveform = preset ? 'sine' : (tone.toneWaveform ?? 'sine');
  return (
    <View style={styles.player}>
      <View style={styles.row}>
        <ToneButton preset={preset} hz={hz} waveform={waveform} />
        {children}
      </View>
      {isHighPitched(hz) && <HighPitchNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.md,
    backgroundColor: palette.plot,
  },
  playingButton: { borderColor: palette.accent },
  text: { flex: 1 },
  frequency: { fontSize: 15, lineHeight: 20 },
});
