import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnapshotActions } from '@/src/hooks/analysis/useSnapshotActions';
import { useSpectrum } from '@/src/hooks/analysis/useSpectrum';

import { ListeningScreen } from '../microphone/ListeningScreen';
import { PlotCaption } from '../plot/PlotCaption';
import { SignalBadge } from '../plot/SignalBadge';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

import { SpectrumPanel } from './SpectrumPanel';

export function SpectrumScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { microphone, bars, readouts } = useSpectrum();
  const { takeSnapshot } = useSnapshotActions();
  const isListening = microphone.status === 'listening';
  return (
    <ListeningScreen
      title={t('tools.spectrum')}
      microphone={microphone}
      headerRight={
        <IconButton
          icon="bookmark-multiple-outline"
          label={t('snapshots.title')}
          onPress={() => router.navigate('/snapshots')}
        />
      }
      footer={
        <Button
          icon="bookmark-plus-outline"
          label={t('spectrum.takeSnapshot')}
          isDisabled={!isListening}
          onPress={() => void takeSnapshot(readouts.getValue())}
        />
      }
    >
      <SpectrumPanel bars={bars} readouts={readouts} minHeight={220} />
      <SignalBadge
        isListening={isListening}
        readouts={readouts}
        selectHasSignal={({ peakHz }) => peakHz !== null}
      />
      <PlotCaption text={t('measure.levelNotice')} />
    </ListeningScreen>
  );
}
