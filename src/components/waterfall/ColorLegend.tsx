import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { MAX_WATERFALL_DBFS, MIN_WATERFALL_DBFS } from '@/src/dsp/waterfall/colorMap';
import { useFormatters } from '@/src/hooks/useFormatters';
import { palette, radius, spacing } from '@/src/theme';
import { HEATMAP_GRADIENT } from '@/src/theme/plotColors';

import { AppText } from '../ui/AppText';

export function ColorLegend(): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="axis" color="muted">
        {formatNumber(MIN_WATERFALL_DBFS)}
      </AppText>
      <View style={styles.scale}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="heatmap" x1="0" y1="0" x2="1" y2="0">
              {HEATMAP_GRADIENT.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (HEATMAP_GRADIENT.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#heatmap)" />
        </Svg>
      </View>
      <AppText variant="axis" color="muted">
        {`${formatNumber(MAX_WATERFALL_DBFS)} dB`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    backgroundColor: palette.plot,
  },
  scale: {
    flex: 1,
    height: 10,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.pill,
  },
});
