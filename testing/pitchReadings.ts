import { FRAME_SIZE } from '../src/dsp/frame';
import { createPitchDetector } from '../src/dsp/pitchDetector';

import { splitIntoFrames } from './signals';

export interface FrameReading {
  /** Time at the end of the frame. */
  timeSeconds: number;
  frequencyHz: number | null;
}

/** Anything that turns frames into frequencies: the detector or a peer. */
export interface FrequencySource {
  processFrame(frame: Float32Array): { frequencyHz: number } | null;
}

export function computeCents(frequencyHz: number, referenceHz: number): number {
  return 1200 * Math.log2(frequencyHz / referenceHz);
}

/** Streams the complete frames of `signal` through `source`. */
export function readFrames(
  source: FrequencySource,
  signal: Float32Array,
  sampleRate: number,
): FrameReading[] {
  return splitIntoFrames(signal).map((frame, index) => ({
    timeSeconds: ((index + 1) * FRAME_SIZE) / sampleRate,
    frequencyHz: source.processFrame(frame)?.frequencyHz ?? null,
  }));
}

/** Streams `signal` through a new pitch detector. */
export function detectPitch(signal: Float32Array, sampleRate: number): FrameReading[] {
  return readFrames(createPitchDetector({ sampleRate }), signal, sampleRate);
}

export function selectReadingsFrom(readings: FrameReading[], startSeconds: number): FrameReading[] {
  return readings.filter(({ timeSeconds }) => timeSeconds >= startSeconds);
}

/** The frames that gave a frequency. */
export function selectPitchedReadings(readings: FrameReading[]): FrameReading[] {
  return readings.filter(({ frequencyHz }) => frequencyHz !== null);
}

/** Absolute error in cents; Infinity for a frame without a frequency. */
export function computeErrorCents({ frequencyHz }: FrameReading, expectedHz: number): number {
  return frequencyHz === null ? Infinity : Math.abs(computeCents(frequencyHz, expectedHz));
}

/** Largest `computeErrorCents`; Infinity if `readings` is empty. */
export function findMaxErrorCents(readings: FrameReading[], expectedHz: number): number {
  if (readings.length === 0) return Infinity;
  return Math.max(...readings.map((reading) => computeErrorCents(reading, expectedHz)));
}
