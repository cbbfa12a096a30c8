import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';

import type { SpectrumReading } from '@/src/dsp/spectrum/bandAnalyzer';
import { BAND_CENTERS_HZ } from '@/src/dsp/spectrum/bands';
import { useSnapshotActions } from '@/src/hooks/analysis/useSnapshotActions';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useReadoutChannel } from '@/src/hooks/useReadoutChannel';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectAreSnapshotsLoaded, selectSnapshotById } from '@/src/store/snapshots/snapshotsSlice';

import { Screen } from '../layout/Screen';
import { LevelRow } from '../plot/LevelRow';
import { SpectrumPanel } from '../spectrum/SpectrumPanel';
import { IconButton } from '../ui/IconButton';
import { SectionBand } from '../ui/SectionBand';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';

import { SnapshotFields } from './SnapshotFields';

/** Keeps the caret clear of the now-playing bar, which stays above the keyboard. */
const CARET_BOTTOM_OFFSET = 96;

function FrozenSpectrum({ reading }: { reading: SpectrumReading }): ReactElement {
  const bars = useSharedValue({
    levelsDb: reading.bandsDb,
    heldLevelsDb: reading.bandsDb.map(() => 0),
  });
  const readouts = useReadoutChannel(reading);
  return <SpectrumPanel bars={bars} readouts={readouts} minHeight={300} />;
}

function BandTable({ bandsDb, bandsPct }: Omit<SpectrumReading, 'peakHz'>): ReactElement[] {
  const { formatFrequency, formatPercent } = useFormatters();
  return BAND_CENTERS_HZ.map((centerHz, band) => (
    <LevelRow
      key={centerHz}
      title={formatFrequency(Number(centerHz.toPrecision(centerHz < 100 ? 2 : 3)))}
      detail={formatPercent(bandsPct[band] / 100)}
      levelDb={bandsDb[band]}
    />
  ));
}

export function SnapshotScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { deleteSnapshot } = useSnapshotActions();
  const isLoaded = useAppSelector(selectAreSnapshotsLoaded);
  const snapshot = useAppSelector((state) => selectSnapshotById(state, id));
  const showList = (): void => router.dismissTo('/snapshots');

  if (snapshot === undefined) {
    return (
      <Screen title={t('snapshots.defaultLabel')} layout="fixed">
        {isLoaded ? (
          <StatusView
            icon="bookmark-off-outline"
            title={t('snapshots.missing.title')}
            message={t('snapshots.missing.message')}
            action={{ label: t('snapshots.missing.action'), onPress: showList }}
          />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('snapshots.defaultLabel')}
      layout="fixed"
      headerRight={
        <IconButton
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => void deleteSnapshot(id, showList)}
        />
      }
    >
      {/* The fields lie where the keyboard appears, and a plain ScrollView stays put on iOS. */}
      <KeyboardAwareScrollView
        bottomOffset={CARET_BOTTOM_OFFSET}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <FrozenSpectrum key={id} reading={snapshot} />
        <SnapshotFields snapshot={snapshot} />
        <SectionBand title={t('snapshots.bands')} />
        <BandTable bandsDb={snapshot.bandsDb} bandsPct={snapshot.bandsPct} />
      </KeyboardAwareScrollView>
    </Screen>
  );
}
