import { FRAME_SIZE } from '../frame';

export const TRACE_SECONDS = 30;
/** The gridlines are this frequency times a power of two. */
const BASE_HZ = 100;
const MIN_SPAN_OCTAVES = 2;
const MARGIN_OCTAVES = 0.05;
const DEFAULT_RANGE = { minOctave: 0, maxOctave: 3 };
/** A larger step between two frames is a new note, and the line breaks there. */
const MAX_CONNECTED_OCTAVES = 0.2;
/** A shorter line is a stray reading. It is erased, so that it does not widen the range. */
const MIN_RUN_LENGTH = 3;
/** A smaller change of `y` is invisible, so a steady tone is drawn as one segment. */
const MIN_VISIBLE_RISE = 0.2;

/** The limits of the frequency axis, in whole octaves above 100 Hz. */
export interface TraceRange {
  minOctave: number;
  maxOctave: number;
}

export interface TraceArea extends TraceRange {
  width: number;
  height: number;
}

export interface PathSink {
  moveTo(x: number, y: number): unknown;
  lineTo(x: number, y: number): unknown;
}

export interface PitchTrace {
  /** Adds one frame; null leaves a gap. */
  append(frequencyHz: number | null): void;
  /** Calls `listener` after every `append`. Returns the function that ends the calls. */
  subscribe(listener: () => void): () => void;
  /** The smallest range that holds every reading of the last 30 seconds. */
  findRange(): TraceRange;
  /** Draws the line with the newest frame at the right edge. Returns that frame's `y`, or null. */
  draw(sink: PathSink, area: TraceArea): number | null;
}

export function convertOctaveToHz(octave: number): number {
  return BASE_HZ * 2 ** octave;
}

function findRange(octaves: Float64Array, count: number): TraceRange {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let index = 0; index < count; index++) {
    if (octaves[index] < lowest) lowest = octaves[index];
    if (octaves[index] > highest) highest = octaves[index];
  }
  if (lowest > highest) return DEFAULT_RANGE;
  const middle = Math.round((lowest + highest) / 2);
  return {
    minOctave: Math.min(Math.floor(lowest - MARGIN_OCTAVES), middle - MIN_SPAN_OCTAVES / 2),
    maxOctave: Math.max(Math.ceil(highest + MARGIN_OCTAVES), middle + MIN_SPAN_OCTAVES / 2),
  };
}

function drawLine(octaves: Float64Array, sink: PathSink, area: TraceArea): number | null {
  const { abs } = Math;
  const lastIndex = octaves.length - 1;
  const xPerFrame = area.width / lastIndex;
  const yPerOctave = area.height / (area.maxOctave - area.minOctave);
  let isConnected = false;
  let drawnY = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const octave = octaves[index];
    if (Number.isNaN(octave)) continue;
    const y = (area.maxOctave - octave) * yPerOctave;
    if (!isConnected) sink.moveTo(index * xPerFrame, (drawnY = y));
    const nextOctave = index < lastIndex ? octaves[index + 1] : NaN;
    isConnected = abs(nextOctave - octave) <= MAX_CONNECTED_OCTAVES;
    const nextY = (area.maxOctave - nextOctave) * yPerOctave;
    if (!isConnected || abs(nextY - drawnY) >= MIN_VISIBLE_RISE) {
      sink.lineTo(index * xPerFrame, (drawnY = y));
    }
  }
  return Number.isNaN(octaves[lastIndex]) ? null : drawnY;
}

export function createPitchTrace({ sampleRate }: { sampleRate: number }): PitchTrace {
  // Octaves above BASE_HZ, oldest first; NaN marks a frame without a reading.
  const octaves = new Float64Array(Math.round((TRACE_SECONDS * sampleRate) / FRAME_SIZE)).fill(NaN);
  const listeners = new Set<() => void>();
  const lastIndex = octaves.length - 1;
  let runLength = 0;

  function countConfirmedFrames(): number {
    return octaves.length - (runLength < MIN_RUN_LENGTH ? runLength : 0);
  }

  return {
    append(frequencyHz) {
      const octave = frequencyHz === null ? NaN : Math.log2(frequencyHz / BASE_HZ);
      const isConnected = Math.abs(octave - octaves[lastIndex]) <= MAX_CONNECTED_OCTAVES;
      if (!isConnected) octaves.fill(NaN, countConfirmedFrames());
      runLength = isConnected ? runLength + 1 : 1;
      octaves.copyWithin(0, 1);
      octaves[lastIndex] = octave;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    findRange: () => findRange(octaves, countConfirmedFrames()),
    draw: (sink, area) => drawLine(octaves, sink, area),
  };
}
