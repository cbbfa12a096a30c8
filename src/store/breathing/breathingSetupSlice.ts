import { z } from 'zod';

import {
  BREATHING_PATTERN_IDS,
  MAX_CYCLE_COUNT,
  MIN_CYCLE_COUNT,
} from '@/src/data/breathingPatterns';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';

const breathingSetupSchema = z.object({
  patternId: z.enum(BREATHING_PATTERN_IDS),
  cycleCount: z.int().min(MIN_CYCLE_COUNT).max(MAX_CYCLE_COUNT),
});

export type BreathingSetup = z.infer<typeof breathingSetupSchema>;

/** The setup of the exercise in progress, or else of the next one. */
export const breathingSetupSlice = createSingleRecordSlice<'breathingSetup', BreathingSetup>({
  name: 'breathingSetup',
  schema: breathingSetupSchema,
  defaults: { patternId: 'fourSevenEight', cycleCount: 4 },
});

export const { selectValue: selectBreathingSetup } = breathingSetupSlice;
