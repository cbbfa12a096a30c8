import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TonePickerSheet } from '../tones/TonePickerSheet';

import { LinkSheet } from './LinkSheet';
import type { LinkOptionsProps } from './LinkSheet';

function ToneOptions({ title, links, onChange }: LinkOptionsProps): ReactElement {
  return (
    <TonePickerSheet
      title={title}
      toneId={links.toneId ?? null}
      onSelect={(toneId) => onChange({ toneId: toneId ?? undefined })}
    />
  );
}

export function ToneLinkSheet(): ReactElement {
  const { t } = useTranslation();
  return <LinkSheet title={t('journal.fields.tone')} Options={ToneOptions} />;
}
