import { RAMP_SEC } from './automation';
import { createBowlLayers, createSingleLayer } from './layers';
import type { Voice } from './voice';
import type { VoicePool } from './voicePool';

const CHIME = { fundamentalHz: 392, durationSec: 9 };
const BELL = { fundamentalHz: 587, durationSec: 5 };
const STRIKE_FADE_SEC = 2;

export interface CueLevels {
  bell: number;
  chime: number;
}

export interface CueOptions {
  /** The session's deadline on the audio clock. */
  endTime: number;
  durationSec: number;
  /** 0 for no interval bell. */
  bellIntervalSec: number;
  levels: CueLevels;
  onDeadline: () => void;
  onChimeEnded: () => void;
}

export interface SessionCues {
  endTime: number;
  setLevels: (levels: CueLevels, time: number) => void;
  cancel: (time: number) => void;
}

/** Schedules a session's bells, deadline and chime on the audio clock, which runs in the background. */
export function scheduleSessionCues(
  pool: VoicePool,
  time: number,
  options: CueOptions,
): SessionCues {
  const { endTime, durationSec, bellIntervalSec, onDeadline, onChimeEnded } = options;
  const sessionStartTime = endTime - durationSec;
  let { levels } = options;
  let bell: Voice | undefined;

  function strikeBowl(
    bowl: typeof CHIME,
    level: number,
    startTime: number,
    onFinished: () => void,
  ): Voice {
    return pool.addVoice(pool.getTime(), {
      layers: createBowlLayers(bowl.fundamentalHz, bowl.durationSec),
      level,
      startTime,
      ending: { time: startTime + bowl.durationSec, fadeSec: STRIKE_FADE_SEC },
      onFinished,
    });
  }

  /** Waiting nodes cost CPU time in every block, so each bell schedules its successor. */
  function scheduleNextBell(): void {
    const bellNumber = Math.floor((pool.getTime() - sessionStartTime) / bellIntervalSec) + 1;
    const offsetSec = Math.max(1, bellNumber) * bellIntervalSec;
    if (offsetSec >= durationSec) return;
    bell = strikeBowl(BELL, levels.bell, sessionStartTime + offsetSec, scheduleNextBell);
  }

  const chime = strikeBowl(CHIME, levels.chime, endTime, onChimeEnded);
  // A silent voice whose end reports the deadline, because JavaScript timers stop in the background.
  const deadlineMarker = pool.addVoice(time, {
    layers: createSingleLayer(CHIME.fundamentalHz, 'sine'),
    level: 0,
    startTime: endTime,
    ending: { time: endTime + RAMP_SEC, fadeSec: 0 },
    onFinished: onDeadline,
  });
  if (bellIntervalSec > 0) scheduleNextBell();

  return {
    endTime,
    setLevels(nextLevels, atTime) {
      levels = nextLevels;
      bell?.setLevel(levels.bell, atTime);
      chime.setLevel(levels.chime, atTime);
    },
    cancel(atTime) {
      [bell, deadlineMarker, chime].forEach((voice) => voice?.stop(atTime));
    },
  };
}
