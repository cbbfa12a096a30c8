import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Sound } from './sound';

interface PlaybackState {
  /** The sound outside a session. A running session holds its own. */
  sound: Sound | null;
  startedAtMs: number;
  isPaused: boolean;
  /** The tuner's tone. `id` differs for each request, so a repeated request sounds again. */
  referenceTone: { id: string; hz: number } | null;
  /** The completed session whose chime is ringing. */
  chimingSessionId: string | null;
  isHeadphonePromptVisible: boolean;
  isHeadphoneConnected: boolean;
}

const initialState: PlaybackState = {
  sound: null,
  startedAtMs: 0,
  isPaused: false,
  referenceTone: null,
  chimingSessionId: null,
  isHeadphonePromptVisible: false,
  isHeadphoneConnected: false,
};

const SILENCE = { sound: null, isPaused: false, referenceTone: null, chimingSessionId: null };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    soundStarted: (state, { payload }: PayloadAction<{ sound: Sound; startedAtMs: number }>) => ({
      ...state,
      ...SILENCE,
      ...payload,
    }),
    soundStopped: (state) => ({ ...state, ...SILENCE }),
    soundPaused: (state) => ({
      ...state,
      ...SILENCE,
      sound: state.sound,
      isPaused: state.sound !== null,
    }),
    referenceToneStarted: (state, { payload }: PayloadAction<{ id: string; hz: number }>) => ({
      ...state,
      ...SILENCE,
      referenceTone: payload,
    }),
    stopReferenceTone(state) {
      state.referenceTone = null;
    },
    chimeStarted: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      ...SILENCE,
      chimingSessionId: payload,
    }),
    chimeEnded(state) {
      state.chimingSessionId = null;
    },
    headphonesChanged(state, { payload: isConnected }: PayloadAction<boolean>) {
      state.isHeadphoneConnected = isConnected;
      if (isConnected) state.isHeadphonePromptVisible = false;
    },
    setHeadphonePromptVisible(state, { payload }: PayloadAction<boolean>) {
      state.isHeadphonePromptVisible = payload;
    },
  },
  selectors: {
    selectIsHeadphoneConnected: (state): boolean => state.isHeadphoneConnected,
    selectIsHeadphonePromptVisible: (state): boolean => state.isHeadphonePromptVisible,
    selectReferenceToneHz: (state): number | null => state.referenceTone?.hz ?? null,
    /** The sound outside a session that a call or an unplugging has paused. */
    selectPausedSound: (state): Sound | null => (state.isPaused ? state.sound : null),
  },
});

export const {
  soundStarted,
  soundStopped,
  soundPaused,
  referenceToneStarted,
  stopReferenceTone,
  chimeStarted,
  chimeEnded,
  headphonesChanged,
  setHeadphonePromptVisible,
} = playbackSlice.actions;

export const {
  selectIsHeadphoneConnected,
  selectIsHeadphonePromptVisible,
  selectReferenceToneHz,
  selectPausedSound,
} = playbackSlice.selectors;
