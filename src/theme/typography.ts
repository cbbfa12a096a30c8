import type { TextStyle } from 'react-native';

/** Android selects a bundled weight by family name, so no style sets `fontWeight`. */
export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monoLight: 'JetBrainsMono_300Light',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const typography = {
  title: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fontFamily.semibold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: fontFamily.bold, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
  /** Upper case, so it must not contain a unit such as Hz or dB. */
  overline: {
    fontFamily: fontFamily.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  readout: { fontFamily: fontFamily.monoLight, fontSize: 64, lineHeight: 76 },
  value: { fontFamily: fontFamily.monoBold, fontSize: 16, lineHeight: 22 },
  valueSmall: { fontFamily: fontFamily.mono, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: fontFamily.mono, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits for text whose size is bound by a plot. All other text follows the system up to 200%. */
export const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  readout: 1,
  axis: 1.2,
};
export const MAX_FONT_SCALE = 2;
