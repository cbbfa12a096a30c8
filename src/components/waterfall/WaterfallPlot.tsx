import { Canvas, FilterMode, Image, MipmapMode } from '@shopify/react-native-skia';
import type { SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import type { CursorPosition } from '@/src/hooks/analysis/useWaterfall';
import { palette } from '@/src/theme';

import type { PlotSize } from '../ui/PlotArea';

import { Crosshair } from './Crosshair';
import { FREQUENCY_AXIS_HEIGHT, WaterfallAxes } from './WaterfallAxes';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface WaterfallPlotProps extends PlotSize {
  image: SharedValue<SkImage | null>;
  cursor: SharedValue<CursorPosition | null>;
  onTouch: (position: CursorPosition) => void;
}

export function WaterfallPlot({
  image,
  cursor,
  onTouch,
  width,
  height: plotHeight,
}: WaterfallPlotProps): ReactElement {
  const height = plotHeight - FREQUENCY_AXIS_HEIGHT;

  function handleTouch({ x, y }: { x: number; y: number }): void {
    onTouch({ x: clamp(x / width, 0, 1), y: clamp(y / height, 0, 1) });
  }

  // The levels under the cursor are on the JavaScript thread.
  const gesture = Gesture.Pan()
    .withTestId('waterfall-cursor')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(handleTouch)
    .onUpdate(handleTouch);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="heatmap" collapsable={false} style={styles.heatmap}>
          <Canvas style={{ width, height }}>
            <Image
              image={image}
              x={0}
              y={0}
              width={width}
              height={height}
              fit="fill"
              sampling={SAMPLING}
            />
          </Canvas>
          <Crosshair cursor={cursor} width={width} height={height} />
          <View style={styles.border} />
        </View>
      </GestureDetector>
      <WaterfallAxes width={width} height={height} />
    </>
  );
}

const styles = StyleSheet.create({
  heatmap: { marginTop: FREQUENCY_AXIS_HEIGHT, overflow: 'hidden' },
  border: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
});
