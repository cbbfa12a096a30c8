import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCustomToneActions } from '@/src/hooks/tones/useCustomToneActions';
import { useGoBack } from '@/src/hooks/useGoBack';
import { customToneSchema } from '@/src/store/tones/customTonesSlice';

import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

import { ToneNameForm } from './ToneNameForm';
import { ToneSummary } from './ToneSummary';

const soundFieldsSchema = customToneSchema.pick({ hz: true, waveform: true });

/** Saves the `hz` and `waveform` route parameters as a favorite custom tone. */
export function SaveToneSheet(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { createTone } = useCustomToneActions();
  const { hz, waveform = 'sine' } = useLocalSearchParams();
  const { data: soundFields } = soundFieldsSchema.safeParse({ hz: Number(hz), waveform });

  if (soundFields === undefined) {
    return (
      <Sheet title={t('tones.save.title')}>
        <Notice kind="info" message={t('tones.save.invalidLink')} />
        <Button label={t('tones.openGenerator')} onPress={() => router.replace('/generator')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('tones.save.title')}>
      <ToneSummary {...soundFields} />
      <ToneNameForm
        onSubmit={(name) => {
          void createTone({ ...soundFields, name });
          goBack();
        }}
      />
    </Sheet>
  );
}
