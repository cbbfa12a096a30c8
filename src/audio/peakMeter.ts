import type { AudioEngine, EngineNode } from './engine';

const WINDOW_LENGTH = 2048;

export interface PeakMeter {
  /** Passes its input through unchanged, so it goes in series. */
  node: EngineNode;
  measurePeak: () => number;
}

export function createPeakMeter(engine: AudioEngine): PeakMeter {
  const node = engine.createAnalyser({ fftSize: WINDOW_LENGTH });
  const samples = new Float32Array(WINDOW_LENGTH);
  return {
    node,
    measurePeak() {
      node.getFloatTimeDomainData(samples);
      let peak = 0;
      for (let index = 0; index < samples.length; index++) {
        if (samples[index] > peak) peak = samples[index];
        else if (-samples[index] > peak) peak = -samples[index];
      }
      return peak;
    },
  };
}
