import type { TFunction } from 'i18next';

/** Returns "Off" for 0, seconds below one minute, and minutes otherwise. */
export function formatOptionalDuration(t: TFunction, durationSec: number): string {
  if (durationSec === 0) return t('session.off');
  if (durationSec < 60) return t('session.seconds', { value: durationSec });
  return t('session.minutes', { value: durationSec / 60 });
}
