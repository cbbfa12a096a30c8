import { useTranslation } from 'react-i18next';

import { useToneLookup } from '../tones/useToneLookup';

/** Returns undefined if no tone is linked, and "Deleted tone" if it no longer exists. */
export function useLinkedToneName(toneId: string | undefined): string | undefined {
  const { t } = useTranslation();
  const tone = useToneLookup()(toneId);
  return toneId === undefined ? undefined : (tone?.name ?? t('journal.links.deletedTone'));
}
