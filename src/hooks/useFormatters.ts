import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/src/data/languages';
import { createFormatters } from '@/src/i18n/createFormatters';
import type { Formatters } from '@/src/i18n/createFormatters';

/** Returns number and date formatters for the app's current language. */
export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return createFormatters(resolveLanguage(i18n.language));
}
