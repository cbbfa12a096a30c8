import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { clampFrequency } from '@/src/data/limits';
import type { AnalyzerReadout } from '@/src/hooks/analysis/useAnalyzer';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';

import { Button } from '../ui/Button';

/** On a narrower screen, the icon would push this button under Resume. */
const MIN_WIDTH_FOR_ICON = 360;

export function SaveAsToneButton({
  readouts,
}: {
  readouts: ReadoutChannel<AnalyzerReadout>;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const hasReading = useReadout(readouts, ({ frequencyHz }) => frequencyHz !== null);

  function handlePress(): void {
    const { frequencyHz } = readouts.getValue();
    if (frequencyHz === null) return;
    const hz = clampFrequency(frequencyHz).toFixed(1);
    router.navigate({ pathname: '/save-tone', params: { hz, waveform: 'sine' } });
  }

  return (
    <Button
      icon={width < MIN_WIDTH_FOR_ICON ? undefined : 'star-outline'}
      label={t('analyzer.saveAsTone')}
      isDisabled={!hasReading}
      onPress={handlePress}
    />
  );
}
