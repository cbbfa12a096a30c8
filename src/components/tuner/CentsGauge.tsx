import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Accidental } from '@/src/dsp/notes';
import type { Tuner } from '@/src/hooks/tuner/useTuner';

import { PlotArea } from '../ui/PlotArea';

import { computeGaugeGeometry } from './gaugeGeometry';
import { GaugeNeedle } from './GaugeNeedle';
import { GaugeScale } from './GaugeScale';
import { NoteDisplay } from './NoteDisplay';
import type { IdleStatus } from './NoteDisplay';

interface CentsGaugeProps {
  tuner: Tuner;
  accidental: Accidental;
  idleStatus: IdleStatus;
}

export function CentsGauge({
  tuner: { readouts, plotValues },
  accidental,
  idleStatus,
}: CentsGaugeProps): ReactElement {
  // With large text the screen scrolls anyway, and the status under the note needs the height.
  const minHeight = useWindowDimensions().fontScale > 1 ? 240 : 176;
  return (
    <PlotArea minHeight={minHeight} style={styles.area}>
      {(size) => {
        const geometry = computeGaugeGeometry(size);
        return (
          <>
            <GaugeScale geometry={geometry} />
            <GaugeNeedle
              size={size}
              geometry={geometry}
              needleCents={plotValues.needleCents}
              readouts={readouts}
            />
            <NoteDisplay
              geometry={geometry}
              readouts={readouts}
              accidental={accidental}
              idleStatus={idleStatus}
            />
          </>
        );
      }}
    </PlotArea>
  );
}

const styles = StyleSheet.create({
  // Twice the history's share of the spare height.
  area: { flexGrow: 2 },
});
