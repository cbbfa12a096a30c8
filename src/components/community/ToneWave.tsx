import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { MIN_FREQUENCY_HZ } from '@/src/data/limits';
import type { Waveform } from '@/src/data/waveforms';
import { palette } from '@/src/theme';

const WIDTH = 120;
const HEIGHT = 28;
const POINT_COUNT = 241;

/** Each maps the value of a sine to that of its waveform at the same phase. */
const SHAPES: Record<Waveform, (sine: number) => number> = {
  sine: (sine) => sine,
  square: Math.sign,
  triangle: (sine) => Math.asin(sine) / (Math.PI / 2),
};

function computePoints(frequencyHz: number, waveform: Waveform): string {
  const cycleCount = Math.round(2 + Math.log2(frequencyHz / MIN_FREQUENCY_HZ) * 1.2);
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const position = index / (POINT_COUNT - 1);
    const envelope = Math.sin(Math.PI * position);
    const value = envelope * SHAPES[waveform](Math.sin(2 * Math.PI * cycleCount * position));
    return `${WIDTH * position},${(HEIGHT / 2 - (HEIGHT / 2 - 2) * value).toFixed(1)}`;
  }).join(' ');
}

interface ToneWaveProps {
  frequencyHz: number;
  waveform: Waveform;
}

/** A drawing of the waveform, with more cycles for a higher tone. */
export function ToneWave({ frequencyHz, waveform }: ToneWaveProps): ReactElement {
  return (
    <View aria-hidden style={styles.wave}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polyline
          points={computePoints(frequencyHz, waveform)}
          stroke={palette.accent}
          strokeWidth={1.2}
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wave: { width: '36%', maxWidth: WIDTH },
});
