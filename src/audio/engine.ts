import type { Waveform } from '@/src/data/waveforms';
import type { Unsubscribe } from '@/src/services/subscription';

/** The phone's oscillators are silent at 0.397 x sampleRate, so it must exceed 50.4 kHz. */
export const OUTPUT_SAMPLE_RATE = 96_000;

export interface EngineParam {
  cancelAndHoldAtTime(time: number): unknown;
  exponentialRampToValueAtTime(value: number, endTime: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  setTargetAtTime(target: number, startTime: number, timeConstant: number): unknown;
  setValueAtTime(value: number, startTime: number): unknown;
}

export interface EngineNode {
  /** Call once per node: the phone's nodes process in place, so a second output gets wrong data. */
  connect(destination: EngineNode): unknown;
  disconnect(): void;
}

export interface EngineGain extends EngineNode {
  readonly gain: EngineParam;
}

export interface EngineOscillator extends EngineNode {
  readonly frequency: EngineParam;
  start(time: number): void;
  stop(time: number): void;
}

export interface EngineAnalyser extends EngineNode {
  getFloatTimeDomainData(samples: Float32Array<ArrayBuffer>): void;
}

export interface EngineGainOptions {
  gain: number;
  channelCount?: 1;
  channelCountMode?: 'explicit';
}

/** The part of the Web Audio API that the player uses. Times are seconds on the audio clock. */
export interface AudioEngine {
  readonly destination: EngineNode;
  getCurrentTime(): number;
  createAnalyser(options: { fftSize: number }): EngineAnalyser;
  createGain(options: EngineGainOptions): EngineGain;
  createOscillator(options: { type: Waveform; frequency: number }): EngineOscillator;
  createPanner(options: { pan: number }): EngineNode;
  /** The handler is dropped if `oscillator` is garbage-collected. null removes it. */
  setEndedHandler(oscillator: EngineOscillator, handler: (() => void) | null): void;
}

export interface AudioOutput {
  /** Takes audio focus and resolves an engine whose clock is running. */
  open: () => Promise<AudioEngine>;
  /** Gives up audio focus and suspends the engine. No source may be playing. */
  close: () => Promise<void>;
  /** Reports that a call or another app has taken the output, which must then be opened again. */
  subscribeToInterruptions: (listener: () => void) => Unsubscribe;
}
