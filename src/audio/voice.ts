import { createGainRamp, RAMP_SEC } from './automation';
import type { AudioEngine, EngineGain } from './engine';
import { startLayerGraph } from './layerGraph';
import type { Layer } from './layers';
import { createPeakMeter } from './peakMeter';

export interface VoiceEnding {
  time: number;
  /** The length of the fade that reaches silence at `time`. */
  fadeSec: number;
}

export interface VoiceOptions {
  layers: readonly Layer[];
  /** The peak amplitude, from 0 to 1. */
  level: number;
  /** When the oscillators start. Defaults to the time at which the voice is created. */
  startTime?: number;
  /** Absent for a voice that sounds until it is stopped. */
  ending?: VoiceEnding;
  /** Adds the analyser that `measurePeak` reads. It copies its whole window in every block. */
  isMetered?: boolean;
  /** Called if the voice reaches `ending` without having been stopped. */
  onFinished?: () => void;
}

/** One sound with its own nodes. A `time` argument must not precede `getScheduleTime`. */
export interface Voice {
  setLayers: (layers: readonly Layer[], time: number) => void;
  setLevel: (level: number, time: number) => void;
  stop: (time: number, fadeSec?: number) => void;
  /** Disconnects at once, without a fade. */
  dispose: () => void;
  /** Returns the peak amplitude of the latest output samples, or 0 without `isMetered`. */
  measurePeak: () => number;
}

function createEndingGain(engine: AudioEngine, time: number, ending?: VoiceEnding): EngineGain {
  if (!ending) return engine.createGain({ gain: 1 });
  const fadeSec = Math.max(RAMP_SEC, ending.fadeSec);
  const fadeStartTime = Math.max(time, ending.time - fadeSec);
  const gain = Math.max(0, (ending.time - fadeStartTime) / fadeSec);
  const node = engine.createGain({ gain });
  node.gain.setValueAtTime(gain, fadeStartTime);
  node.gain.linearRampToValueAtTime(0, Math.max(fadeStartTime, ending.time));
  return node;
}

/** Builds layers → level gain → ending gain → (analyser) → destination, and fades in at `time`. */
export function startVoice(
  engine: AudioEngine,
  time: number,
  { layers, level, startTime = time, ending, isMetered, onFinished }: VoiceOptions,
  onDisposed: () => void,
): Voice {
  const levelGain = engine.createGain({ gain: 0 });
  const endingGain = createEndingGain(engine, time, ending);
  const meter = isMetered ? createPeakMeter(engine) : null;
  const outputNode = meter?.node ?? endingGain;
  levelGain.connect(endingGain);
  if (meter) endingGain.connect(meter.node);
  outputNode.connect(engine.destination);

  const rampLevel = createGainRamp(levelGain, 0);
  rampLevel(level, time);
  const graphs = layers.map((layer) => startLayerGraph(engine, layer, levelGain, startTime));
  let stopTime = Infinity;
  let isStopped = false;
  let isDisposed = false;

  function scheduleStop(nextStopTime: number): void {
    stopTime = Math.min(stopTime, nextStopTime);
    graphs.forEach(({ oscillator }) => oscillator.stop(stopTime));
  }

  function dispose(): void {
    if (isDisposed) return;
    isDisposed = true;
    engine.setEndedHandler(graphs[0].oscillator, null);
    outputNode.disconnect();
    // The phone never frees a source that has not played, nor the nodes that it still feeds.
    graphs.forEach(({ oscillator }) => oscillator.disconnect());
    onDisposed();
  }

  /** Ended nodes stop draining their event queues on the phone, so they are never automated. */
  function isRendering(atTime: number): boolean {
    return !isDisposed && atTime < stopTime;
  }

  engine.setEndedHandler(graphs[0].oscillator, () => {
    // The handler runs before disposal, so that a successor keeps the output open.
    if (!isStopped && !isDisposed) onFinished?.();
    dispose();
  });
  if (ending) scheduleStop(Math.max(startTime, ending.time));

  return {
    setLayers(nextLayers, atTime) {
      if (isStopped || !isRendering(atTime)) return;
      graphs.forEach((graph, index) => graph.update(nextLayers[index], atTime));
    },
    setLevel(nextLevel, atTime) {
      if (!isStopped && isRendering(atTime)) rampLevel(nextLevel, atTime);
    },
    stop(atTime, fadeSec = RAMP_SEC) {
      isStopped = true;
      // A source that is stopped before it starts would still wait for its start time.
      if (atTime < startTime) dispose();
      if (!isRendering(atTime)) return;
      rampLevel(0, atTime, fadeSec);
      scheduleStop(atTime + fadeSec);
    },
    dispose,
    measurePeak: () => meter?.measurePeak() ?? 0,
  };
}
