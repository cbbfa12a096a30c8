import { playbackSlice } from './playbackSlice';
import { soundSettingsDraftSlice, soundSettingsSlice } from './soundSettingsSlice';

export const PLAYBACK_PERSISTED_SLICES = [soundSettingsSlice] as const;
export const PLAYBACK_TRANSIENT_SLICES = [playbackSlice, soundSettingsDraftSlice] as const;
