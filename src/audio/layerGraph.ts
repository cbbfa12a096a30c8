import type { Waveform } from '@/src/data/waveforms';

import { createGainRamp, RAMP_SEC, scheduleGlide } from './automation';
import type { AudioEngine, EngineNode, EngineOscillator } from './engine';
import type { Layer } from './layers';

/** The phone's band-limited square wave peaks at 1.08. */
const PEAK_SCALE_BY_WAVEFORM: Record<Waveform, number> = { sine: 1, square: 0.92, triangle: 1 };
const PAN_BY_EAR = { left: -1, right: 1 };
const DECAYED_GAIN_RATIO = 0.001;

export interface LayerGraph {
  oscillator: EngineOscillator;
  /** Moves the frequency and gain to those of `layer`, whose other fields must be unchanged. */
  update: (layer: Layer, time: number) => void;
}

function getPeakGain({ gain, waveform }: Layer): number {
  return gain * PEAK_SCALE_BY_WAVEFORM[waveform];
}

/** Builds oscillator → gain → (panner) → `output` and starts it at `startTime`. */
export function startLayerGraph(
  engine: AudioEngine,
  layer: Layer,
  output: EngineNode,
  startTime: number,
): LayerGraph {
  const { ear, decaySec } = layer;
  const peakGain = getPeakGain(layer);
  const oscillator = engine.createOscillator({
    type: layer.waveform,
    frequency: layer.frequencyHz,
  });
  const gainNode = engine.createGain({
    gain: decaySec ? 0 : peakGain,
    // The phone's oscillators are stereo, and a panner would sum both channels into one ear.
    ...(ear && { channelCount: 1, channelCountMode: 'explicit' }),
  });
  oscillator.connect(gainNode);

  if (ear) {
    const panner = engine.createPanner({ pan: PAN_BY_EAR[ear] });
    gainNode.connect(panner);
    panner.connect(output);
  } else {
    gainNode.connect(output);
  }

  if (decaySec) {
    gainNode.gain.setValueAtTime(0, startTime);
    gainNode.gain.linearRampToValueAtTime(peakGain, startTime + RAMP_SEC);
    gainNode.gain.exponentialRampToValueAtTime(peakGain * DECAYED_GAIN_RATIO, startTime + decaySec);
  }
  oscillator.start(startTime);

  const rampGain = createGainRamp(gainNode, peakGain);
  let { frequencyHz } = layer;
  return {
    oscillator,
    update(nextLayer, time) {
      rampGain(getPeakGain(nextLayer), time);
      if (nextLayer.frequencyHz === frequencyHz) return;
      frequencyHz = nextLayer.frequencyHz;
      scheduleGlide(oscillator.frequency, frequencyHz, time);
    },
  };
}
