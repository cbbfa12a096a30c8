import type { JournalEntry } from '@/src/store/journal/entry';
import type { Session } from '@/src/store/sessions/sessionHistorySlice';

/** Returns a completed 20-minute timer session that started on `localDate`. */
export function createSession(localDate: string, overrides: Partial<Session> = {}): Session {
  return {
    id: `session-${localDate}`,
    kind: 'timer',
    status: 'completed',
    startedAt: `${localDate}T08:00:00.000Z`,
    localDate,
    plannedMin: 20,
    elapsedSec: 1200,
    ...overrides,
  };
}

export function createEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  const createdAt = overrides.createdAt ?? '2027-01-05T18:30:00.000Z';
  return {
    id: 'entry',
    title: 'Evening bath',
    body: 'The large bowl rang for a minute.',
    mood: 4,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
