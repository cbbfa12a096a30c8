import { z } from 'zod';

import { BINAURAL_BANDS } from '@/src/data/binauralBands';
import { SESSION_KINDS, SESSION_STATUSES } from '@/src/data/sessions';

import { createCollectionSlice } from '../persistence/createCollectionSlice';

export const sessionSchema = z.object({
  id: z.string(),
  kind: z.enum(SESSION_KINDS),
  status: z.enum(SESSION_STATUSES),
  startedAt: z.iso.datetime(),
  /** The calendar date at the start, in the time zone of that moment. */
  localDate: z.iso.date(),
  plannedMin: z.int(),
  elapsedSec: z.int(),
  /** The last preset or custom tone that played. It may have been deleted since. */
  toneId: z.string().optional(),
  /** The last binaural band that played. */
  binauralBand: z.enum(BINAURAL_BANDS).optional(),
});

export type Session = z.infer<typeof sessionSchema>;

/** Completed and cancelled sessions. */
export const sessionHistorySlice = createCollectionSlice({
  name: 'sessions',
  schema: sessionSchema,
  loadPhase: 'deferred',
  getTimestamp: (session) => session.startedAt,
});

export const {
  saveRecord: saveSession,
  selectAll: selectSessions,
  selectById: selectSessionById,
  selectIsLoaded: selectAreSessionsLoaded,
} = sessionHistorySlice;
