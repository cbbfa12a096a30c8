import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomToneActions } from '@/src/hooks/tones/useCustomToneActions';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppStore } from '@/src/hooks/useStore';
import { selectCustomToneById } from '@/src/store/tones/customTonesSlice';
import type { CustomTone } from '@/src/store/tones/customTonesSlice';

import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

import { ToneNameForm } from './ToneNameForm';
import { ToneSummary } from './ToneSummary';

function EditToneForm({ tone }: { tone: CustomTone }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { renameTone, confirmDeletion, deleteTone } = useCustomToneActions();

  function handleSubmit(name: string): void {
    if (name !== tone.name) void renameTone(tone, name);
    goBack();
  }

  async function handleDeletePress(): Promise<void> {
    if (!(await confirmDeletion(tone))) return;
    void deleteTone(tone);
    goBack();
  }

  return (
    <>
      <ToneSummary hz={tone.hz} waveform={tone.waveform} />
      <ToneNameForm initialName={tone.name} onSubmit={handleSubmit} />
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('tones.edit.delete')}
        onPress={() => void handleDeletePress()}
      />
    </>
  );
}

/** Renames or deletes the custom tone that the `id` route parameter names. */
export function EditToneSheet(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const { id } = useLocalSearchParams();
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [tone] = useState(() => selectCustomToneById(store.getState(), String(id)));
  return (
    <Sheet title={t('tones.edit.title')}>
      {tone ? (
        <EditToneForm tone={tone} />
      ) : (
        <Notice kind="info" message={t('tones.edit.missing')} />
      )}
    </Sheet>
  );
}
