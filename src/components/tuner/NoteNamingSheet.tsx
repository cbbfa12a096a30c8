import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NOTE_NAMINGS } from '@/src/dsp/notes';
import { useSetting } from '@/src/hooks/useSetting';

import { OptionSheet } from '../layout/OptionSheet';

export function NoteNamingSheet(): ReactElement {
  const { t } = useTranslation();
  const [noteNaming, setNoteNaming] = useSetting('noteNaming');
  const options = NOTE_NAMINGS.map((value) => ({ value, label: t(`tuner.noteNamings.${value}`) }));
  return (
    <OptionSheet
      title={t('tuner.noteNames')}
      options={options}
      value={noteNaming}
      onChange={setNoteNaming}
    />
  );
}
