import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LOUDEST_PEAK_COUNT } from '@/src/dsp/analyzer/loudestPeaks';
import type { SpectralPeak } from '@/src/dsp/analyzer/spectralPeaks';
import { calibrateLevel } from '@/src/dsp/spectrum/levelScale';
import type { AnalyzerReadout } from '@/src/hooks/analysis/useAnalyzer';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';
import { NO_READING } from '@/src/i18n/createFormatters';

import { LevelRow } from '../plot/LevelRow';

function PeakRow({ peak }: { peak: SpectralPeak | undefined }): ReactElement {
  const { formatMeasuredHz } = useMeasurementFormatters();
  const { getNearestNoteName } = useNoteNames();
  if (peak === undefined) return <LevelRow title={NO_READING} detail="" levelDb={null} />;
  const note = getNearestNoteName(peak.frequencyHz);
  return (
    <LevelRow
      title={`${formatMeasuredHz(peak.frequencyHz)} Hz`}
      detail={note.text}
      spokenDetail={note.spokenText}
      levelDb={calibrateLevel(peak.levelDbfs)}
    />
  );
}

/** Always three rows, so that the plot above keeps its height. */
export function LoudestPeaks({
  readouts,
}: {
  readouts: ReadoutChannel<AnalyzerReadout>;
}): ReactElement {
  const peaks = useReadout(readouts, (readout) => readout.peaks);
  return (
    <View>
      {Array.from({ length: LOUDEST_PEAK_COUNT }, (_, rank) => (
        <PeakRow key={rank} peak={peaks[rank]} />
      ))}
    </View>
  );
}
