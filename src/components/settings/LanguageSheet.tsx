import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@/src/data/languages';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useSetting } from '@/src/hooks/useSetting';

import { OptionSheet } from '../layout/OptionSheet';

const OPTIONS = LANGUAGE_CODES.map((code) => ({ value: code, label: LANGUAGE_NAMES[code] }));

export function LanguageSheet(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [, setLanguage] = useSetting('language');
  return (
    <OptionSheet
      title={t('settings.language')}
      options={OPTIONS}
      value={language}
      onChange={setLanguage}
    />
  );
}
