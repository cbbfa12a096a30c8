import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isHighPitched } from '@/src/data/tones';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSoundSettings } from '@/src/store/playback/soundSettingsSlice';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { HighPitchNotice } from '../tones/HighPitchNotice';
import { PlotArea } from '../ui/PlotArea';

import { WaveformCanvas } from './WaveformCanvas';
import type { WaveformCanvasProps } from './WaveformCanvas';

const MIN_HEIGHT = 56;

/** The high-pitch notice covers the plot, so that the slider does not move under the finger. */
export function WaveformPlot(canvasProps: WaveformCanvasProps): ReactElement {
  const { t } = useTranslation();
  const hasNotice = useAppSelector((state) =>
    isHighPitched(selectSoundSettings(state).generatorHz),
  );
  useAnnouncement(hasNotice ? t('tones.highPitch') : null);
  return (
    <View style={styles.container}>
      <PlotArea
        label={t(`tones.waveformNotes.${canvasProps.waveform}`)}
        minHeight={MIN_HEIGHT}
        style={StyleSheet.absoluteFill}
      >
        {(size) => <WaveformCanvas {...canvasProps} size={size} />}
      </PlotArea>
      {hasNotice && (
        <View style={styles.notice}>
          <HighPitchNotice />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, justifyContent: 'flex-end' },
  notice: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
