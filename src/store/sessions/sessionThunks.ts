import type { UnknownAction } from '@reduxjs/toolkit';
import moment from 'moment';

import type { SessionKind } from '@/src/data/sessions';

import { createRecordId } from '../createRecordId';
import { selectLacksHeadphones } from '../playback/playbackSelectors';
import {
  chimeStarted,
  setHeadphonePromptVisible,
  soundStopped,
  stopReferenceTone,
} from '../playback/playbackSlice';
import type { Sound } from '../playback/sound';
import type { AppThunk } from '../types';

import {
  currentSessionSlice,
  selectActiveSession,
  selectCurrentSession,
} from './currentSessionSlice';
import type { CurrentSession } from './currentSessionSlice';
import { getRemainingMs } from './sessionClock';
import { saveSession } from './sessionHistorySlice';

/** A session that is found to be overdue by more than this completes without its chime. */
const MAX_CHIME_DELAY_MS = 5000;

export interface SessionRequest {
  kind: SessionKind;
  durationSec: number;
  sound?: Sound | null;
  bellIntervalMin?: number;
  fadeOutSec?: number;
}

function setCurrentSession(session: CurrentSession | null): UnknownAction {
  return currentSessionSlice.update({ session });
}

function saveToHistory(session: CurrentSession): UnknownAction {
  const { id, kind, status, startedAt, localDate, toneId, binauralBand, durationSec } = session;
  return saveSession({
    id,
    kind,
    status,
    startedAt,
    localDate,
    toneId,
    binauralBand,
    plannedMin: Math.ceil(durationSec / 60),
    elapsedSec: Math.round(durationSec - session.remainingMs / 1000),
  });
}

function withSound(session: CurrentSession, sound: Sound | null): CurrentSession {
  return {
    ...session,
    sound,
    ...(sound?.kind === 'tone' && { toneId: sound.toneId }),
    ...(sound?.kind === 'binaural' && { binauralBand: sound.band }),
  };
}

function withStoppedClock(session: CurrentSession, status: 'paused' | 'cancelled'): CurrentSession {
  return { ...session, status, deadlineMs: null, remainingMs: getRemainingMs(session, Date.now()) };
}

/** Runs the clock of `session`, unless its sound needs headphones that are not connected. */
function runSession(session: CurrentSession): AppThunk {
  return (dispatch, getState) => {
    if (selectLacksHeadphones(getState(), session.sound)) {
      dispatch(setHeadphonePromptVisible(true));
      return;
    }
    if (selectActiveSession(getState())?.id !== session.id) dispatch(cancelSession());
    const deadlineMs = Date.now() + session.remainingMs;
    dispatch(setCurrentSession({ ...session, status: 'running', deadlineMs }));
    if (session.kind !== 'breathing') dispatch(soundStopped());
  };
}

/** Starts a session, and cancels the one that is running or paused. */
export function startSession(request: SessionRequest): AppThunk {
  const { kind, durationSec, sound = null, bellIntervalMin = 0, fadeOutSec = 0 } = request;
  return (dispatch) => {
    const now = moment();
    const session: CurrentSession = {
      kind,
      durationSec,
      sound,
      bellIntervalMin,
      fadeOutSec,
      id: createRecordId(),
      status: 'running',
      startedAt: now.toISOString(),
      localDate: now.format(moment.HTML5_FMT.DATE),
      deadlineMs: null,
      remainingMs: durationSec * 1000,
    };
    dispatch(runSession(withSound(session, sound)));
  };
}

/** Completes the running session. Any later call does nothing, so it completes exactly once. */
export function completeSession(): AppThunk {
  return (dispatch, getState) => {
    const session = selectCurrentSession(getState());
    if (session?.status !== 'running') return;
    const overdueMs = Date.now() - (session.deadlineMs ?? 0);
    const completed = {
      ...session,
      status: 'completed',
      deadlineMs: null,
      remainingMs: 0,
    } as const;
    if (session.kind !== 'breathing' && overdueMs < MAX_CHIME_DELAY_MS) {
      dispatch(chimeStarted(session.id));
    }
    dispatch(setCurrentSession(completed));
    dispatch(saveToHistory(completed));
  };
}

export function completeSessionIfDue(): AppThunk {
  return (dispatch, getState) => {
    const session = selectCurrentSession(getState());
    if (session && getRemainingMs(session, Date.now()) === 0) dispatch(completeSession());
  };
}

export function pauseSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(completeSessionIfDue());
    const session = selectCurrentSession(getState());
    if (session?.status !== 'running') return;
    dispatch(setCurrentSession(withStoppedClock(session, 'paused')));
  };
}

export function resumeSession(): AppThunk {
  return (dispatch, getState) => {
    const session = selectCurrentSession(getState());
    if (session?.status === 'paused') dispatch(runSession(session));
  };
}

/** Ends the running or paused session early. It does not chime or count toward the streak. */
export function cancelSession(): AppThunk {
  return (dispatch, getState) => {
    dispatch(completeSessionIfDue());
    const session = selectActiveSession(getState());
    if (!session) return;
    dispatch(setCurrentSession(null));
    dispatch(saveToHistory(withStoppedClock(session, 'cancelled')));
  };
}

export function dismissSessionSummary(): AppThunk {
  return (dispatch, getState) => {
    if (selectCurrentSession(getState())?.status === 'completed') dispatch(setCurrentSession(null));
  };
}

/** Replaces the sound of the running or paused session and leaves its clock. */
export function setSessionSound(sound: Sound | null): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (!session) return;
    if (session.status === 'running' && selectLacksHeadphones(getState(), sound)) {
      dispatch(setHeadphonePromptVisible(true));
      return;
    }
    dispatch(setCurrentSession(withSound(session, sound)));
    dispatch(stopReferenceTone());
  };
}

/** Changes the interval bell or the fade-out of the running or paused session. */
export function setSessionOptions(
  options: Pick<SessionRequest, 'bellIntervalMin' | 'fadeOutSec'>,
): AppThunk {
  return (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (session) dispatch(setCurrentSession({ ...session, ...options }));
  };
}
