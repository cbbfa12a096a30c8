import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, typography } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from '../ui/AppText';

/** A box that holds any label; the text is aligned inside it. */
const BOX_WIDTH = 100;
/** Android scales a label's line height to 200%, beyond the limit of its font size. */
const BOX_HEIGHT = MAX_FONT_SCALE * typography.axis.lineHeight;
const ALIGNMENTS = {
  start: { offset: 0, alignItems: 'flex-start' },
  center: { offset: BOX_WIDTH / 2, alignItems: 'center' },
  end: { offset: BOX_WIDTH, alignItems: 'flex-end' },
} as const;

interface AxisLabelProps {
  text: string;
  x: number;
  /** The vertical center of the text. */
  y: number;
  /** The part of the text that is at `x`. */
  anchor?: keyof typeof ALIGNMENTS;
  color?: PaletteColor;
}

export function AxisLabel({
  text,
  x,
  y,
  anchor = 'center',
  color = 'muted',
}: AxisLabelProps): ReactElement {
  const { offset, alignItems } = ALIGNMENTS[anchor];
  return (
    <View style={[styles.box, { left: x - offset, top: y - BOX_HEIGHT / 2, alignItems }]}>
      <AppText variant="axis" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    width: BOX_WIDTH,
    height: BOX_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
