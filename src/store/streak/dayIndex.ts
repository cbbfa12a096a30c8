// A day index counts calendar dates from 1970-01-01. Consecutive dates differ by exactly 1,
// whatever the length of the day or the time zone.

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

/** `localDate` is YYYY-MM-DD, which `Date.parse` reads as midnight UTC. */
export function parseDayIndex(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

export function formatDayIndex(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the index of the date at `timeMs` in the device's current time zone. */
export function getLocalDayIndex(timeMs: number): number {
  return Math.floor((timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS) / DAY_MS);
}
