import { z } from 'zod';

import type { CollectionState } from '../persistence/collection';
import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';
import { soundSchema } from '../playback/sound';

import { sessionSchema } from './sessionHistorySlice';

const currentSessionSchema = sessionSchema.omit({ plannedMin: true, elapsedSec: true }).extend({
  durationSec: z.number().positive(),
  /** The wall-clock time of completion while running, and null otherwise. */
  deadlineMs: z.number().nullable(),
  /** The time that remained at the last change of status. */
  remainingMs: z.number().nonnegative(),
  sound: soundSchema.nullable(),
  bellIntervalMin: z.number().nonnegative(),
  fadeOutSec: z.number().nonnegative(),
});

export type CurrentSession = z.infer<typeof currentSessionSchema>;

interface CurrentSessionRecord {
  session: CurrentSession | null;
}

type StateWithSession = { currentSession: CollectionState<CurrentSessionRecord> };

export const currentSessionSlice = createSingleRecordSlice<'currentSession', CurrentSessionRecord>({
  name: 'currentSession',
  schema: z.object({ session: currentSessionSchema.nullable() }),
  defaults: { session: null },
});

/** Returns the running or paused session, or the completed one until its summary is dismissed. */
export function selectCurrentSession(state: StateWithSession): CurrentSession | null {
  return currentSessionSlice.selectValue(state).session;
}

/** Returns the running or paused session. */
export function selectActiveSession(state: StateWithSession): CurrentSession | null {
  const session = selectCurrentSession(state);
  return session?.status === 'running' || session?.status === 'paused' ? session : null;
}

/** Breathing owns no sound, so it neither uses the player nor runs in the background. */
export function selectRunningAudioSession(state: StateWithSession): CurrentSession | null {
  const session = selectCurrentSession(state);
  return session?.status === 'running' && session.kind !== 'breathing' ? session : null;
}
