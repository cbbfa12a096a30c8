import { createCustomTone } from '@/testing/createCustomTone';
import { createEntry, createSession } from '@/testing/createPracticeRecords';
import { createSnapshot } from '@/testing/createSnapshot';

const RECORD_INTERVAL_MS = 8 * 60 * 60 * 1000;
const ENTRY_BODY = 'The large bowl rang for a minute, and the room was quiet. '.repeat(8);

export interface RecordCounts {
  toneCount: number;
  snapshotCount: number;
  entryCount: number;
}

/** Calls `createRecord` with timestamps that go back from now, three to a day. */
function createSeries(count: number, createRecord: (index: number, timestamp: string) => object) {
  return Array.from({ length: count }, (_, index) =>
    createRecord(index, new Date(Date.now() - index * RECORD_INTERVAL_MS).toISOString()),
  );
}

/** Every tone is a favorite, and every entry links to a tone and to a session of its own. */
export function createRecords({ toneCount, snapshotCount, entryCount }: RecordCounts) {
  return {
    customTones: createSeries(toneCount, (index, createdAt) =>
      createCustomTone({ id: `tone-${index}`, name: `Bowl ${index}`, hz: 100 + index, createdAt }),
    ),
    favorites: createSeries(toneCount, (index, createdAt) => ({
      id: `favorite-${index}`,
      toneId: `tone-${index}`,
      toneKind: 'custom',
      createdAt,
    })),
    snapshots: createSeries(snapshotCount, (index, takenAt) =>
      createSnapshot({ id: `snapshot-${index}`, label: `Room ${index}`, takenAt }),
    ),
    sessions: createSeries(entryCount, (index, startedAt) =>
      createSession(startedAt.slice(0, 10), { id: `session-${index}`, startedAt }),
    ),
    journalEntries: createSeries(entryCount, (index, createdAt) =>
      createEntry({
        id: `entry-${index}`,
        body: ENTRY_BODY,
        toneId: `tone-${index % toneCount}`,
        sessionId: `session-${index}`,
        createdAt,
      }),
    ),
  };
}
