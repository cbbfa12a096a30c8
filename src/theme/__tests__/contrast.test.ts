import { palette } from '../colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  plot: ['text', 'secondary', 'muted', 'accent', 'inTune', 'warning', 'secondLayer'],
  background: ['text', 'secondary', 'muted', 'accent', 'error'],
  sheet: ['text', 'secondary', 'muted', 'accent', 'error'],
  surface: ['text', 'secondary', 'muted', 'accent', 'inTune', 'warning', 'error'],
  raised: ['text', 'secondary', 'accent'],
  selected: ['text'],
  accent: ['onAccent'],
  accentSurface: ['text', 'secondary', 'muted', 'accent', 'inTune'],
  accentDim: ['text'],
  inTune: ['onAccent'],
  warningSurface: ['text', 'warning', 'accent'],
  errorSurface: ['text', 'error', 'accent'],
};

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
  'text on %s meets WCAG AA',
  (background, colors) => {
    const failingColors = colors.filter(
      (color) => computeContrastRatio(palette[color], palette[background]) < MIN_CONTRAST_RATIO,
    );
    expect(failingColors).toEqual([]);
  },
);
