import { RAMP_SEC } from './automation';
import { computeLevels } from './program';
import type { PlayerEvent, Program, SessionProgram } from './program';
import { scheduleSessionCues } from './sessionCues';
import type { CueLevels, SessionCues } from './sessionCues';
import type { Voice, VoiceEnding } from './voice';
import type { VoicePool } from './voicePool';

const SLOW_RELEASE_SEC = 0.6;
const TIMED_TONE_FADE_SEC = 0.4;
/** The audio clock stalls while the engine restarts. A larger error reschedules the session. */
const MAX_CLOCK_ERROR_SEC = 0.5;

export interface Mixer {
  applyProgram: (program: Program) => void;
  measureTonePeak: () => number;
}

function getRemainingSec({ deadlineMs }: SessionProgram): number {
  return Math.max(0, (deadlineMs - Date.now()) / 1000);
}

function isOnTime(cues: SessionCues, session: SessionProgram, time: number): boolean {
  const scheduledRemainingSec = Math.max(0, cues.endTime - time);
  return Math.abs(scheduledRemainingSec - getRemainingSec(session)) < MAX_CLOCK_ERROR_SEC;
}

/** Starts, changes and stops the voices of `pool` so that they match a program. */
export function createMixer(pool: VoicePool, emitEvent: (event: PlayerEvent) => void): Mixer {
  let scheduled: { key: string; cues: SessionCues } | null = null;
  let playing: { key: string; cues?: SessionCues; voice: Voice } | null = null;
  let releasedVoice: Voice | null = null;

  function applySession(session: SessionProgram | null, levels: CueLevels, time: number): void {
    if (session && scheduled?.key === session.key && isOnTime(scheduled.cues, session, time)) {
      scheduled.cues.setLevels(levels, time);
      return;
    }
    scheduled?.cues.cancel(time);
    scheduled = session && {
      key: session.key,
      cues: scheduleSessionCues(pool, time, {
        ...session,
        endTime: time + Math.max(RAMP_SEC, getRemainingSec(session)),
        levels,
        onDeadline: () => emitEvent('deadlineReached'),
        onChimeEnded: () => emitEvent('chimeEnded'),
      }),
    };
  }

  function getEnding({ tone, session }: Program, time: number): VoiceEnding | undefined {
    const sessionEndTime = scheduled?.cues.endTime ?? Infinity;
    if (tone?.durationSec) {
      const endTime = Math.min(time + tone.durationSec, sessionEndTime);
      return { time: endTime, fadeSec: TIMED_TONE_FADE_SEC };
    }
    return session ? { time: sessionEndTime, fadeSec: session.fadeOutSec } : undefined;
  }

  function applyTone(program: Program, level: number, time: number): void {
    const { tone, isReleaseSlow } = program;
    if (tone && playing?.key === tone.key && playing.cues === scheduled?.cues) {
      playing.voice.setLayers(tone.layers, time);
      playing.voice.setLevel(level, time);
      return;
    }
    if (playing) {
      releasedVoice = playing.voice;
      releasedVoice.stop(time, isReleaseSlow ? SLOW_RELEASE_SEC : RAMP_SEC);
    }
    // A slow release is cut short when anything else sounds, or their sum could exceed the maximum.
    if (tone || scheduled) releasedVoice?.stop(time);
    playing = tone && {
      key: tone.key,
      cues: scheduled?.cues,
      voice: pool.addVoice(time, {
        layers: tone.layers,
        level,
        isMetered: true,
        ending: getEnding(program, time),
        onFinished: tone.durationSec ? () => emitEvent('toneFinished') : undefined,
      }),
    };
  }

  return {
    applyProgram(program) {
      const time = pool.getTime();
      const levels = computeLevels(program);
      applySession(program.session, levels, time);
      applyTone(program, levels.tone, time);
    },
    measureTonePeak: () => playing?.voice.measurePeak() ?? 0,
  };
}
