import type { CurrentSession } from './currentSessionSlice';

/** Never negative, and never more than at the last resume, even if the device clock is set back. */
export function getRemainingMs({ deadlineMs, remainingMs }: CurrentSession, nowMs: number): number {
  if (deadlineMs === null) return remainingMs;
  return Math.min(remainingMs, Math.max(0, deadlineMs - nowMs));
}

export function getElapsedMs(session: CurrentSession, nowMs: number): number {
  return session.durationSec * 1000 - getRemainingMs(session, nowMs);
}
