function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole seconds as 07:05, or as 1:07:05 from one hour. */
export function formatClock(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const text = `${padTwoDigits(Math.floor(totalSec / 60) % 60)}:${padTwoDigits(totalSec % 60)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}
