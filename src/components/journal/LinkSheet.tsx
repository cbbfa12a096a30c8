import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { useEntryDraft } from '@/src/hooks/journal/useEntryDraft';
import { useEntryParams } from '@/src/hooks/journal/useEntryParams';
import { useAppSelector } from '@/src/hooks/useStore';
import type { EntryLinks } from '@/src/store/journal/entry';
import { selectIsJournalLoaded } from '@/src/store/journal/journalSlices';

import { Sheet } from '../layout/Sheet';

export interface LinkOptionsProps {
  title: string;
  links: EntryLinks;
  onChange: (changes: EntryLinks) => void;
}

interface LinkSheetProps {
  title: string;
  Options: ComponentType<LinkOptionsProps>;
}

function DraftOptions({ id, title, Options }: LinkSheetProps & { id: string }): ReactElement {
  const { fields, updateFields } = useEntryDraft(id);
  return <Options title={title} links={fields} onChange={updateFields} />;
}

/** Binds the form sheet `Options` to the links of the editor's draft. */
export function LinkSheet({ title, Options }: LinkSheetProps): ReactElement {
  const { id } = useEntryParams();
  const isLoaded = useAppSelector(selectIsJournalLoaded);

  if (id === undefined) return <Redirect href="/journal" />;
  if (!isLoaded) return <Sheet title={title}>{null}</Sheet>;
  return <DraftOptions id={id} title={title} Options={Options} />;
}
