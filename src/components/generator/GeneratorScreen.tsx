import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WAVEFORMS } from '@/src/data/waveforms';
import { useGeneratorFrequency } from '@/src/hooks/generator/useGeneratorFrequency';
import { useSliderState } from '@/src/hooks/generator/useSliderState';
import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';
import { useSoundToggle } from '@/src/hooks/playback/useSoundToggle';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectStandaloneSound } from '@/src/store/playback/playbackSelectors';
import { selectCurrentSession } from '@/src/store/sessions/currentSessionSlice';
import type { RootState } from '@/src/store/types';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';
import { VolumeSlider } from '../playback/VolumeSlider';
import { WAVEFORM_ICONS } from '../tones/waveformIcons';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { SegmentedPicker } from '../ui/SegmentedPicker';

import { FineButtons } from './FineButtons';
import { FrequencyReadout } from './FrequencyReadout';
import { FrequencySlider } from './FrequencySlider';
import { WaveformPlot } from './WaveformPlot';

function selectIsOnlyGeneratorActive(state: RootState): boolean {
  return selectStandaloneSound(state)?.kind === 'generator' && !selectCurrentSession(state);
}

export function GeneratorScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const sliderState = useSliderState();
  const { getFrequency } = useGeneratorFrequency();
  const { value: waveform, saveValue: saveWaveform } = useSoundSetting('generatorWaveform');
  const { isPlaying, togglePlayback } = useSoundToggle({ kind: 'generator' });
  const isOnlyGeneratorActive = useAppSelector(selectIsOnlyGeneratorActive);

  function handleSavePress(): void {
    router.navigate({ pathname: '/save-tone', params: { hz: getFrequency(), waveform } });
  }

  return (
    <Screen
      title={t('tools.generator')}
      isNowPlayingHidden={isOnlyGeneratorActive}
      headerRight={
        <IconButton icon="star-outline" label={t('tones.save.title')} onPress={handleSavePress} />
      }
      footer={
        <Button
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'common.stop' : 'common.play')}
          onPress={togglePlayback}
        />
      }
    >
      <FrequencyReadout />
      <WaveformPlot waveform={waveform} position={sliderState.position} isPlaying={isPlaying} />
      <FrequencySlider state={sliderState} />
      <View style={styles.controls}>
        <FineButtons />
        <SegmentedPicker
          label={t('generator.waveform')}
          options={WAVEFORMS.map((value) => ({
            value,
            label: t(`tones.waveforms.${value}`),
            icon: WAVEFORM_ICONS[value],
          }))}
          value={waveform}
          onChange={saveWaveform}
        />
        <VolumeSlider />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.sm },
});
