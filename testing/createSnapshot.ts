import type { Snapshot } from '@/src/store/snapshots/snapshotsSlice';

export function createSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  return {
    id: 'snapshot-1',
    takenAt: '2027-01-05T18:30:00.000Z',
    bandsDb: [40, 63, 50, 67, 79, 72, 60, 52, 44, 37, 27, 19],
    bandsPct: [0, 2, 0, 5, 77, 15, 1, 0, 0, 0, 0, 0],
    peakHz: 261.6,
    label: '',
    note: '',
    ...fields,
  };
}
