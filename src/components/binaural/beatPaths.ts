import { Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';

const STEP_WIDTH = 1.5;
const ENVELOPE_LINE_COUNT = 14;

export interface BeatShape {
  width: number;
  height: number;
  /** Whole numbers of cycles across `width`, so that the paths repeat as they scroll. */
  carrierCycleCount: number;
  beatCycleCount: number;
}

export interface BeatPaths {
  left: SkPath;
  right: SkPath;
  /** Nested outlines of the loudness of the two waves' sum, innermost first. */
  envelopes: SkPath[];
  sum: SkPath;
}

/** Returns paths twice as wide as the plot. */
export function createBeatPaths({
  width,
  height,
  carrierCycleCount,
  beatCycleCount,
}: BeatShape): BeatPaths {
  const earAmplitude = Math.min(18, height * 0.07);
  const beatAmplitude = Math.min(84, height * 0.22);
  const centerY = height / 2;
  const earOffset = (beatAmplitude + centerY) / 2;

  /** Each curve maps an angle, which is 2π across `width`, to a y coordinate. */
  function traceCurves(stepWidth: number, ...curves: ((angle: number) => number)[]): SkPath {
    const builder = Skia.PathBuilder.Make();
    for (const getY of curves) {
      builder.moveTo(0, getY(0));
      for (let x = stepWidth; x < 2 * width + stepWidth; x += stepWidth) {
        builder.lineTo(x, getY((2 * Math.PI * x) / width));
      }
    }
    return builder.build();
  }

  const getLeft = (angle: number): number => Math.sin(carrierCycleCount * angle);
  const getRight = (angle: number): number =>
    -Math.sin((carrierCycleCount + beatCycleCount) * angle);
  const getEnvelope = (angle: number): number => Math.sin((beatCycleCount * angle) / 2);

  return {
    left: traceCurves(STEP_WIDTH, (angle) => centerY - earOffset - earAmplitude * getLeft(angle)),
    right: traceCurves(STEP_WIDTH, (angle) => centerY + earOffset - earAmplitude * getRight(angle)),
    sum: traceCurves(
      STEP_WIDTH,
      (angle) => centerY - (beatAmplitude * (getLeft(angle) + getRight(angle))) / 2,
    ),
    envelopes: Array.from({ length: ENVELOPE_LINE_COUNT }, (_, index) => {
      const amplitude = (beatAmplitude * (index + 1)) / ENVELOPE_LINE_COUNT;
      return traceCurves(
        4 * STEP_WIDTH,
        (angle) => centerY - amplitude * getEnvelope(angle),
        (angle) => centerY + amplitude * getEnvelope(angle),
      );
    }),
  };
}
