import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useEntryDraft } from '@/src/hooks/journal/useEntryDraft';
import { useEntryParams } from '@/src/hooks/journal/useEntryParams';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppSelector } from '@/src/hooks/useStore';
import type { EntryLinks } from '@/src/store/journal/entry';
import { selectIsJournalLoaded } from '@/src/store/journal/journalSlices';

import { Sheet } from '../layout/Sheet';

export interface LinkOptionsProps {
  links: EntryLinks;
  onChange: (changes: EntryLinks) => void;
}

interface LinkSheetProps {
  title: string;
  Options: ComponentType<LinkOptionsProps>;
}

function DraftOptions({
  id,
  Options,
}: Pick<LinkSheetProps, 'Options'> & { id: string }): ReactElement {
  const goBack = useGoBack();
  const { fields, updateFields } = useEntryDraft(id);

  function handleChange(changes: EntryLinks): void {
    updateFields(changes);
    goBack();
  }

  return <Options links={fields} onChange={handleChange} />;
}

/** A form sheet that changes the links of the editor's draft, and then closes. */
export function LinkSheet({ title, Options }: LinkSheetProps): ReactElement {
  const { id } = useEntryParams();
  const isLoaded = useAppSelector(selectIsJournalLoaded);

  if (id === undefined) return <Redirect href="/journal" />;
  return <Sheet title={title}>{isLoaded && <DraftOptions id={id} Options={Options} />}</Sheet>;
}
