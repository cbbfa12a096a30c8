import type { AudioEngine } from '@/src/audio/engine';

/** Adapts a standard Web Audio context. Voices play into `destination`. */
export function createWebAudioEngine(
  context: BaseAudioContext,
  destination: AudioNode = context.destination,
): AudioEngine {
  return {
    destination,
    getCurrentTime: () => context.currentTime,
    createAnalyser: (options) => Object.assign(context.createAnalyser(), options),
    createGain({ gain, ...channelOptions }) {
      const node = Object.assign(context.createGain(), channelOptions);
      node.gain.value = gain;
      return node;
    },
    createOscillator({ type, frequency }) {
      const node = Object.assign(context.createOscillator(), { type });
      node.frequency.value = frequency;
      return node;
    },
    createPanner({ pan }) {
      const node = context.createStereoPanner();
      node.pan.value = pan;
      return node;
    },
    setEndedHandler(oscillator: OscillatorNode, handler) {
      oscillator.onended = handler;
    },
  };
}
