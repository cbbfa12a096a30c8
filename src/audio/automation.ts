import type { AudioEngine, EngineGain, EngineParam } from './engine';

/** An event that reaches the audio thread after its start time is applied as a step, which clicks. */
const LOOKAHEAD_SEC = 0.025;
export const RAMP_SEC = 0.02;
const GLIDE_TIME_CONSTANT_SEC = 0.01;

/** Returns the earliest time at which an event can be scheduled without a click. */
export function getScheduleTime(engine: AudioEngine): number {
  return engine.getCurrentTime() + LOOKAHEAD_SEC;
}

export type RampGain = (target: number, startTime: number, durationSec?: number) => void;

/**
 * Returns a function that ramps `node` linearly to a target. The phone starts a ramp from the last
 * event, however old, and `param.value` lags, so each ramp is anchored at a value computed here.
 */
export function createGainRamp(node: EngineGain, initialGain: number): RampGain {
  let ramp = { startGain: initialGain, target: initialGain, startTime: 0, durationSec: RAMP_SEC };

  return (target, startTime, durationSec = RAMP_SEC) => {
    if (target === ramp.target && durationSec >= ramp.durationSec) return;
    const progress = Math.min(1, (startTime - ramp.startTime) / ramp.durationSec);
    const startGain = ramp.startGain + (ramp.target - ramp.startGain) * progress;
    node.gain.cancelAndHoldAtTime(startTime);
    node.gain.setValueAtTime(startGain, startTime);
    node.gain.linearRampToValueAtTime(target, startTime + durationSec);
    ramp = { startGain, target, startTime, durationSec };
  };
}

/** Costs one event, so touch-rate updates stay below the phone's limit of 64 queued events. */
export function scheduleGlide(frequency: EngineParam, targetHz: number, startTime: number): void {
  frequency.setTargetAtTime(targetHz, startTime, GLIDE_TIME_CONSTANT_SEC);
}
