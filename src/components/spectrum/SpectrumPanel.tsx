import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { SpectrumReading } from '@/src/dsp/spectrum/bandAnalyzer';
import { BAND_CENTERS_HZ, computeTotalLevel, findLoudestBand } from '@/src/dsp/spectrum/bands';
import { MAX_DISPLAY_LEVEL_DB } from '@/src/dsp/spectrum/levelScale';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import type { BarLevels } from '@/src/hooks/analysis/useSpectrum';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';
import { NO_READING } from '@/src/i18n/createFormatters';

import { AxisLabel } from '../plot/AxisLabel';
import { FrequencyReadouts } from '../plot/FrequencyReadouts';
import { PlotArea } from '../ui/PlotArea';
import type { PlotSize } from '../ui/PlotArea';
import { Readout, ReadoutStrip } from '../ui/Readout';

import { BandLabels } from './BandLabels';
import { BAR_MARGIN, computeBarLayout, LEVEL_MARKS_DB } from './barLayout';
import { LedBars } from './LedBars';

interface ReadoutsProps {
  readouts: ReadoutChannel<SpectrumReading>;
}

interface SpectrumProps extends ReadoutsProps {
  bars: DerivedValue<BarLevels>;
}

function Percentages({
  readouts,
  columnWidth,
}: ReadoutsProps & { columnWidth: number }): ReactElement {
  const { bandsDb, bandsPct, peakHz } = useReadout(readouts, (reading) => reading);
  return (
    <BandLabels
      texts={bandsPct.map((percentage) => `${percentage}%`)}
      columnWidth={columnWidth}
      color={peakHz === null ? 'muted' : 'text'}
      accentBand={peakHz === null ? undefined : findLoudestBand(bandsDb)}
    />
  );
}

function SpectrumPlot({ bars, readouts, ...size }: SpectrumProps & PlotSize): ReactElement {
  const { formatAxisHz } = useMeasurementFormatters();
  const layout = computeBarLayout(size);
  const axisX = BAR_MARGIN.left - 4;
  return (
    <>
      <AxisLabel text="≈dB" x={axisX} y={BAR_MARGIN.top - 16} anchor="end" />
      {LEVEL_MARKS_DB.map((levelDb) => {
        const y = BAR_MARGIN.top + layout.height * (1 - levelDb / MAX_DISPLAY_LEVEL_DB);
        return <AxisLabel key={levelDb} text={String(levelDb)} x={axisX} y={y} anchor="end" />;
      })}
      <View style={styles.bars}>
        <LedBars bars={bars} layout={layout} />
        <BandLabels
          texts={BAND_CENTERS_HZ.map(formatAxisHz)}
          columnWidth={layout.columnWidth}
          color="muted"
        />
        <Percentages readouts={readouts} columnWidth={layout.columnWidth} />
      </View>
    </>
  );
}

function SpectrumReadouts({ readouts }: ReadoutsProps): ReactElement {
  const { t } = useTranslation();
  const { formatLevel } = useMeasurementFormatters();
  const { bandsDb, peakHz } = useReadout(readouts, (reading) => reading);
  return (
    <ReadoutStrip>
      <FrequencyReadouts label={t('measure.peakHz')} frequencyHz={peakHz} />
      <Readout
        label={t('spectrum.totalLevel')}
        value={peakHz === null ? NO_READING : formatLevel(computeTotalLevel(bandsDb))}
      />
    </ReadoutStrip>
  );
}

/** The bars with their axes and readouts, for the live spectrum and for a snapshot. */
export function SpectrumPanel({
  bars,
  readouts,
  minHeight,
}: SpectrumProps & { minHeight: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PlotArea label={t('spectrum.plot')} minHeight={minHeight}>
        {(size) => <SpectrumPlot bars={bars} readouts={readouts} {...size} />}
      </PlotArea>
      <SpectrumReadouts readouts={readouts} />
    </>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: BAR_MARGIN.left, top: BAR_MARGIN.top },
});
