import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  BINAURAL_BANDS,
  DEFAULT_CARRIER_HZ,
  MAX_CARRIER_HZ,
  MIN_CARRIER_HZ,
} from '@/src/data/binauralBands';
import { MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '@/src/data/limits';
import { WAVEFORMS } from '@/src/data/waveforms';

import { createSingleRecordSlice } from '../persistence/createSingleRecordSlice';

const levelSchema = z.number().min(0).max(1);

const soundSettingsSchema = z.object({
  /** A share of the `maxVolume` setting. */
  volume: levelSchema,
  generatorHz: z.number().min(MIN_FREQUENCY_HZ).max(MAX_FREQUENCY_HZ),
  generatorWaveform: z.enum(WAVEFORMS),
  binauralBand: z.enum(BINAURAL_BANDS),
  carrierHz: z.number().min(MIN_CARRIER_HZ).max(MAX_CARRIER_HZ),
  hydrogenLevel: levelSchema,
  oxygenLevel: levelSchema,
  personalLevel: levelSchema,
});

export type SoundSettings = z.infer<typeof soundSettingsSchema>;

export const soundSettingsSlice = createSingleRecordSlice<'soundSettings', SoundSettings>({
  name: 'soundSettings',
  schema: soundSettingsSchema,
  defaults: {
    volume: 0.4,
    generatorHz: 440,
    generatorWaveform: 'sine',
    binauralBand: 'alpha',
    carrierHz: DEFAULT_CARRIER_HZ,
    hydrogenLevel: 0.6,
    oxygenLevel: 0.6,
    personalLevel: 0.4,
  },
});

export const saveSoundSettings = soundSettingsSlice.update;

/** Values under a moving finger. They are heard at once and not written to storage. */
export const soundSettingsDraftSlice = createSlice({
  name: 'soundSettingsDraft',
  initialState: {} as Partial<SoundSettings>,
  reducers: {
    previewSoundSettings: (draft, action: PayloadAction<Partial<SoundSettings>>) => ({
      ...draft,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(saveSoundSettings, (draft, { payload }) =>
      Object.fromEntries(Object.entries(draft).filter(([name]) => !(name in payload))),
    ),
});

export const { previewSoundSettings } = soundSettingsDraftSlice.actions;

/** Changes at touch rate, so a component should select single fields of it. */
export const selectSoundSettings = createSelector(
  [soundSettingsSlice.selectValue, soundSettingsDraftSlice.selectSlice],
  (saved, draft): SoundSettings => ({ ...saved, ...draft }),
);
