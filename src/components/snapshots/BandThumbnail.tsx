import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BAND_COUNT } from '@/src/dsp/spectrum/bands';
import { MAX_DISPLAY_LEVEL_DB } from '@/src/dsp/spectrum/levelScale';
import { palette, radius, spacing } from '@/src/theme';

const COLUMN_WIDTH = 6;
const BAR_WIDTH = 4;
const HEIGHT = 36;

/** The twelve levels as one SVG path, which keeps a list row cheap to recycle. */
export function BandThumbnail({ bandsDb }: { bandsDb: number[] }): ReactElement {
  const bars = bandsDb.map((levelDb, band) => {
    const barHeight = Math.max(1, Math.round((HEIGHT * levelDb) / MAX_DISPLAY_LEVEL_DB));
    return `M${(band + 0.5) * COLUMN_WIDTH} ${HEIGHT}v${-barHeight}`;
  });
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg width={BAND_COUNT * COLUMN_WIDTH} height={HEIGHT}>
        <Path d={bars.join('')} stroke={palette.accent} strokeWidth={BAR_WIDTH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { padding: spacing.sm, borderRadius: radius.sm, backgroundColor: palette.plot },
});
