import {
  AnalyserNode,
  AudioContext,
  AudioManager,
  GainNode,
  OscillatorNode,
  StereoPannerNode,
} from 'react-native-audio-api';

import { OUTPUT_SAMPLE_RATE } from '@/src/audio/engine';
import type { AudioEngine, AudioOutput } from '@/src/audio/engine';

import { createTaskQueue } from '../../createTaskQueue';

import { joinAudioSession, leaveAudioSession } from './audioSession';

function createEngine(context: AudioContext): AudioEngine {
  return {
    destination: context.destination,
    getCurrentTime: () => context.currentTime,
    createAnalyser: (options) => new AnalyserNode(context, options),
    createGain: (options) => new GainNode(context, options),
    createOscillator: (options) => new OscillatorNode(context, options),
    createPanner: (options) => new StereoPannerNode(context, options),
    setEndedHandler(oscillator: OscillatorNode, handler) {
      oscillator.onEnded = handler;
    },
  };
}

export function createNativeAudioOutput(): AudioOutput {
  const enqueueTask = createTaskQueue();
  // Each context creates a worklet runtime, so one is kept for as long as it works.
  let context: AudioContext | null = null;

  async function discardContext(): Promise<void> {
    const discardedContext = context;
    context = null;
    await discardedContext?.close();
  }

  async function resumeContext(): Promise<AudioContext> {
    const currentContext = (context ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE }));
    try {
      await currentContext.resume();
      return currentContext;
    } catch (error) {
      await discardContext();
      throw error;
    }
  }

  return {
    open: () =>
      enqueueTask(async () => {
        try {
          await joinAudioSession('playback');
          // A context that fails to resume has been discarded, so the retry uses a new one.
          return createEngine(await resumeContext().catch(resumeContext));
        } catch (error) {
          await leaveAudioSession('playback');
          throw error;
        }
      }),
    close: () =>
      enqueueTask(async () => {
        // An interrupted iOS context reports 'suspended' and ignores `suspend`. It would stay
        // attached to the shared engine, which could then not stop with the microphone.
        if (context?.state === 'suspended') await discardContext();
        else await context?.suspend();
        await leaveAudioSession('playback');
      }),
    subscribeToInterruptions(listener) {
      const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'began') listener();
      });
      return () => subscription.remove();
    },
  };
}
