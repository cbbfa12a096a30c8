import { z } from 'zod';

import { MAX_SESSION_MINUTES, MIN_SESSION_MINUTES } from '@/src/data/sessions';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';
import { soundSchema } from '../playback/sound';

const lengthSchema = z.int().min(MIN_SESSION_MINUTES).max(MAX_SESSION_MINUTES);

const sessionSettingsSchema = z.object({
  timerLengthMin: lengthSchema,
  binauralLengthMin: lengthSchema,
  resequencerLengthMin: lengthSchema,
  timerSound: soundSchema.nullable(),
  bellIntervalMin: z.number().nonnegative(),
  fadeOutSec: z.number().nonnegative(),
});

export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

/** The choices for the next session. */
export const sessionSettingsSlice = createSingleRecordSlice<'sessionSettings', SessionSettings>({
  name: 'sessionSettings',
  schema: sessionSettingsSchema,
  defaults: {
    timerLengthMin: 10,
    binauralLengthMin: 20,
    resequencerLengthMin: 20,
    timerSound: null,
    bellIntervalMin: 0,
    fadeOutSec: 0,
  },
});

export const { update: updateSessionSettings, selectValue: selectSessionSettings } =
  sessionSettingsSlice;
