import type { Snapshot } from '@/src/store/snapshots/snapshotsSlice';

export type SnapshotListItem = { key: string; type: 'heading' | 'snapshot'; snapshot: Snapshot };

/** Inserts a heading before the first snapshot of each local calendar day. */
export function groupByDay(snapshots: Snapshot[]): SnapshotListItem[] {
  const items: SnapshotListItem[] = [];
  let previousDay = '';
  for (const snapshot of snapshots) {
    const day = new Date(snapshot.takenAt).toDateString();
    if (day !== previousDay) items.push({ key: day, type: 'heading', snapshot });
    items.push({ key: snapshot.id, type: 'snapshot', snapshot });
    previousDay = day;
  }
  return items;
}
