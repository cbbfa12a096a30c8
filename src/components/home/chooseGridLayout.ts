import { MAX_FONT_SCALE, spacing, typography } from '@/src/theme';

export const GRID_GAP = spacing.sm;

/** An upper estimate of the mean letter width of a long word in Inter SemiBold. */
const LETTER_WIDTH_EM = 0.59;

export interface GridLayout {
  columnCount: number;
  titleVariant: 'captionStrong' | 'label';
}

/** In order of preference. */
const LAYOUTS: GridLayout[] = [
  { columnCount: 3, titleVariant: 'captionStrong' },
  { columnCount: 3, titleVariant: 'label' },
  { columnCount: 2, titleVariant: 'captionStrong' },
];
const SINGLE_COLUMN_LAYOUT: GridLayout = { columnCount: 1, titleVariant: 'captionStrong' };

/** Returns the densest layout in which the longest word of `titles` fits a tile unbroken. */
export function chooseGridLayout(
  titles: string[],
  gridWidth: number,
  fontScale: number,
): GridLayout {
  const letterCount = Math.max(
    ...titles.flatMap((title) => title.split(' ')).map((word) => word.length),
  );
  const wordWidthEm = letterCount * LETTER_WIDTH_EM * Math.min(fontScale, MAX_FONT_SCALE);

  function canFitWord({ columnCount, titleVariant }: GridLayout): boolean {
    const tileWidth = (gridWidth - (columnCount - 1) * GRID_GAP) / columnCount;
    return wordWidthEm * typography[titleVariant].fontSize <= tileWidth;
  }

  return LAYOUTS.find(canFitWord) ?? SINGLE_COLUMN_LAYOUT;
}
