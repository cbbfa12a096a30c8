import { z } from 'zod';

import { LANGUAGE_CODES } from '@/src/data/languages';
import {
  DEFAULT_A4_HZ,
  MAX_A4_HZ,
  MAX_FREQUENCY_HZ,
  MIN_A4_HZ,
  MIN_FREQUENCY_HZ,
} from '@/src/data/limits';
import {
  BASS_STRING_COUNTS,
  BASS_TUNING_IDS,
  GUITAR_TUNING_IDS,
  TUNER_MODES,
} from '@/src/data/tunings';
import { NOTE_NAMINGS } from '@/src/dsp/notes';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';

const settingsSchema = z.object({
  /** Absent until the user chooses a language; the device language applies until then. */
  language: z.enum(LANGUAGE_CODES).optional(),
  a4Hz: z.number().min(MIN_A4_HZ).max(MAX_A4_HZ),
  noteNaming: z.enum(NOTE_NAMINGS),
  maxVolume: z.number().min(0).max(1),
  personalHz: z.number().min(MIN_FREQUENCY_HZ).max(MAX_FREQUENCY_HZ).optional(),
  tunerMode: z.enum(TUNER_MODES),
  guitarTuningId: z.enum(GUITAR_TUNING_IDS),
  bassTuningId: z.enum(BASS_TUNING_IDS),
  bassStrings: z.literal(BASS_STRING_COUNTS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsSlice = createSingleRecordSlice<'settings', Settings>({
  name: 'settings',
  schema: settingsSchema,
  defaults: {
    a4Hz: DEFAULT_A4_HZ,
    noteNaming: 'letters',
    maxVolume: 0.8,
    tunerMode: 'chromatic',
    guitarTuningId: 'standard',
    bassTuningId: 'standard',
    bassStrings: 4,
  },
});

export const { update: updateSettings, selectValue: selectSettings } = settingsSlice;
