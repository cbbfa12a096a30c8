export const MIN_WATERFALL_DBFS = -100;
export const MAX_WATERFALL_DBFS = 0;
const COLOR_COUNT = 256;
const CHANNEL_COUNT = 4;
const OPAQUE = 255;

/** Returns the RGBA pixel of a level, as the 32-bit word that has those bytes in memory. */
export type ColorMap = (levelDbfs: number) => number;

function readChannel(color: string, channel: number): number {
  return parseInt(color.slice(1 + 2 * channel, 3 + 2 * channel), 16);
}

/** `colors` are `#rrggbb` stops, evenly spaced from `MIN_WATERFALL_DBFS` to `MAX_WATERFALL_DBFS`. */
export function createColorMap(colors: readonly string[]): ColorMap {
  const bytes = new Uint8ClampedArray(CHANNEL_COUNT * COLOR_COUNT).map((_, index) => {
    const channel = index % CHANNEL_COUNT;
    if (channel === CHANNEL_COUNT - 1) return OPAQUE;
    const position = (Math.floor(index / CHANNEL_COUNT) / (COLOR_COUNT - 1)) * (colors.length - 1);
    const from = readChannel(colors[Math.floor(position)], channel);
    const to = readChannel(colors[Math.ceil(position)], channel);
    return from + (to - from) * (position % 1);
  });
  const pixels = new Uint32Array(bytes.buffer);
  const colorsPerDb = (COLOR_COUNT - 1) / (MAX_WATERFALL_DBFS - MIN_WATERFALL_DBFS);
  return (levelDbfs) => {
    const index = Math.round((levelDbfs - MIN_WATERFALL_DBFS) * colorsPerDb);
    return pixels[Math.max(0, Math.min(COLOR_COUNT - 1, index))];
  };
}
