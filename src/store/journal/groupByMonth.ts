import type { JournalEntry } from './entry';

export interface JournalListItem {
  key: string;
  type: 'heading' | 'entry' | 'draft';
  /** For a heading, the first entry under it. */
  entry: JournalEntry;
}

/** Inserts a heading before the first entry of each local month. `entries` are newest first. */
export function groupByMonth(entries: JournalEntry[]): JournalListItem[] {
  const items: JournalListItem[] = [];
  let monthStart: string | undefined;
  for (const entry of entries) {
    // Comparing ISO strings needs one time zone conversion per month instead of one per entry.
    if (monthStart === undefined || entry.createdAt < monthStart) {
      const date = new Date(entry.createdAt);
      monthStart = new Date(date.getFullYear(), date.getMonth()).toISOString();
      items.push({ key: monthStart, type: 'heading', entry });
    }
    items.push({ key: entry.id, type: 'entry', entry });
  }
  return items;
}
