import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamily } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from '../ui/AppText';

/** Four monospaced characters fit a column, with a gap, at this font size per point of width. */
const FONT_SIZE_RATIO = 0.36;
const MAX_FONT_SIZE = 12;

interface BandLabelsProps {
  texts: string[];
  columnWidth: number;
  color: PaletteColor;
  /** The band to show in the accent color. */
  accentBand?: number;
}

/** One short text under each bar. */
export function BandLabels({
  texts,
  columnWidth,
  color,
  accentBand,
}: BandLabelsProps): ReactElement {
  const fontSize = Math.min(MAX_FONT_SIZE, FONT_SIZE_RATIO * columnWidth);
  return (
    <View style={styles.row}>
      {texts.map((text, band) => (
        <AppText
          key={band}
          variant="axis"
          color={band === accentBand ? 'accent' : color}
          allowFontScaling={false}
          isCentered
          style={[{ width: columnWidth, fontSize }, band === accentBand && styles.accent]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 5 },
  accent: { fontFamily: fontFamily.monoBold },
});
