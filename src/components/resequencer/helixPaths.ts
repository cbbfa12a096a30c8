import { Skia } from '@shopify/react-native-skia';
import type { SkPath } from '@shopify/react-native-skia';

const DOT_COUNT = 64;
const TURN_COUNT = 2;
const PULSES_PER_ROTATION = 3;
/** The share of the full amplitude that the helix has in silence. */
const RESTING_SCALE = 0.62;
const PULSE_DEPTH = 0.12;
/** In a lower plot the dots shrink, so that they do not merge. */
const FULL_DOT_SIZE_HEIGHT = 320;

export interface HelixFrame {
  width: number;
  height: number;
  /** The rotation, from 0 to 1. */
  phase: number;
  /** The peak amplitude at the output, from 0 to 1. */
  level: number;
}

export interface Strand {
  /** Its rotation from the first strand, from 0 to 1. */
  phaseOffset: number;
  /** Multiples of the main strands' turn count and amplitude. */
  turnRatio: number;
  amplitudeRatio: number;
  dotRadius: number;
}

/** Returns the distance of the main strands from the axis at `position`, from 0 to 1. */
function getHelixAmplitude({ width, height, phase, level }: HelixFrame, position: number): number {
  'worklet';
  const loudness = Math.sqrt(level);
  const pulse = Math.sin(2 * Math.PI * (phase * PULSES_PER_ROTATION - position / 2));
  const scale = RESTING_SCALE + loudness * (1 - RESTING_SCALE + PULSE_DEPTH * pulse);
  const taper = 0.62 + 0.38 * Math.sin(Math.PI * position);
  return Math.min(height * 0.4, width * 0.38) * scale * taper;
}

/** Returns the dots of `strand` on one side of the axis. Nearer dots are larger. */
export function createStrandPath(frame: HelixFrame, strand: Strand, side: 'near' | 'far'): SkPath {
  'worklet';
  const dotScale = Math.min(1, Math.sqrt(frame.height / FULL_DOT_SIZE_HEIGHT));
  const builder = Skia.PathBuilder.Make();
  for (let index = 0; index <= DOT_COUNT; index++) {
    const position = index / DOT_COUNT;
    const angle =
      2 * Math.PI * (strand.turnRatio * (TURN_COUNT * position - frame.phase) + strand.phaseOffset);
    const depth = Math.cos(angle);
    if (depth >= 0 !== (side === 'near')) continue;
    const amplitude = strand.amplitudeRatio * getHelixAmplitude(frame, position);
    const radius = strand.dotRadius * dotScale * (0.62 + 0.38 * depth);
    builder.addCircle(
      position * frame.width,
      frame.height / 2 - amplitude * Math.sin(angle),
      radius,
    );
  }
  return builder.build();
}

export function createRungPath(frame: HelixFrame): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  for (let index = 0; index <= DOT_COUNT; index += 2) {
    const position = index / DOT_COUNT;
    const offset =
      getHelixAmplitude(frame, position) *
      Math.sin(2 * Math.PI * (TURN_COUNT * position - frame.phase));
    builder.moveTo(position * frame.width, frame.height / 2 - offset);
    builder.lineTo(position * frame.width, frame.height / 2 + offset);
  }
  return builder.build();
}
