import { createMixer } from './createMixer';
import type { Mixer } from './createMixer';
import type { AudioOutput } from './engine';
import type { PlayerEvent, Program } from './program';
import { createVoicePool } from './voicePool';
import type { VoicePool } from './voicePool';

export type PlayerListener = (event: PlayerEvent | 'interrupted') => void;

export interface Player {
  /** Makes the output match `program`, opening it first if necessary. */
  setProgram: (program: Program) => void;
  setListener: (listener: PlayerListener) => void;
  /** Returns the peak amplitude that the tone has at the output now, from 0 to 1. */
  measureTonePeak: () => number;
}

/** Holds `output` open for exactly as long as a voice sounds or is scheduled. */
export function createPlayer(output: AudioOutput): Player {
  let program: Program | null = null;
  let listener: PlayerListener | null = null;
  let graph: { pool: VoicePool; mixer: Mixer } | null = null;
  let isOpening = false;
  let isInterrupted = false;

  function hasSound(): boolean {
    return Boolean(program?.tone ?? program?.session);
  }

  function closeIfIdle(): void {
    if (!graph?.pool.isEmpty() || hasSound()) return;
    graph = null;
    // A failure leaves a silent output open, and the next `open` works regardless.
    output.close().catch(console.warn);
  }

  function applyProgram(): void {
    if (program) graph?.mixer.applyProgram(program);
    closeIfIdle();
  }

  async function openOutput(): Promise<void> {
    // iOS freezes the clock during an interruption, so unfinished fades would sound on resuming.
    const interruptedPool = graph?.pool;
    graph = null;
    interruptedPool?.disposeAll();
    isInterrupted = false;
    isOpening = true;
    try {
      const pool = createVoicePool(await output.open(), closeIfIdle);
      graph = { pool, mixer: createMixer(pool, (event) => listener?.(event)) };
    } catch (error) {
      console.warn(error);
      listener?.('outputFailed');
    } finally {
      isOpening = false;
    }
    applyProgram();
  }

  output.subscribeToInterruptions(() => {
    // The listener pauses in several steps, none of which may take the output back.
    listener?.('interrupted');
    isInterrupted = true;
  });

  return {
    setProgram(nextProgram) {
      program = nextProgram;
      if (isOpening) return;
      if (hasSound() && (!graph || isInterrupted)) void openOutput();
      else applyProgram();
    },
    setListener(nextListener) {
      listener = nextListener;
    },
    measureTonePeak: () => graph?.mixer.measureTonePeak() ?? 0,
  };
}
