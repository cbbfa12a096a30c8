import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/src/store/journal/entry';

import { useFormatters } from '../useFormatters';

/** The count appears from this fraction of the limit. */
const NEAR_LIMIT_RATIO = 0.9;

/** Returns a count as `text` nears `maxLength`, and an error beyond it. */
export function useLengthMessage(
  text: string,
  maxLength: number,
): { hint?: string; error?: string } {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = countCharacters(text);
  if (length < maxLength * NEAR_LIMIT_RATIO) return {};

  const limit = formatNumber(maxLength);
  return length > maxLength
    ? { error: t('journal.errors.tooLong', { excess: formatNumber(length - maxLength), limit }) }
    : { hint: t('journal.characterCount', { length: formatNumber(length), limit }) };
}
