import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native';

import { palette } from '@/src/theme';

export interface PlotSize {
  width: number;
  height: number;
}

interface PlotAreaProps {
  /** The plot's text equivalent. Omit it if the area holds readouts that must be read singly. */
  label?: string;
  minHeight: number;
  style?: StyleProp<ViewStyle>;
  /** Called once the size is known. */
  children: (size: PlotSize) => ReactNode;
}

/** A black, full-width area that takes the height left over and reports its size. */
export function PlotArea({ label, minHeight, style, children }: PlotAreaProps): ReactElement {
  const [size, setSize] = useState<PlotSize | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout, on which Skia cannot create a surface.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  const accessibilityProps =
    label === undefined ? {} : ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <View
      testID="plot-area"
      onLayout={handleLayout}
      style={[styles.area, { minHeight }, style]}
      {...accessibilityProps}
    >
      <View style={StyleSheet.absoluteFill}>{size !== null && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, overflow: 'hidden', backgroundColor: palette.plot },
});
