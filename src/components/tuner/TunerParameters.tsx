import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { A4_NOTE_NUMBER } from '@/src/dsp/notes';
import type { StringProgress } from '@/src/hooks/tuner/useStringProgress';
import type { TunerSetup } from '@/src/hooks/tuner/useTunerSetup';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { useSetting } from '@/src/hooks/useSetting';

import { ParameterCell, ParameterRow } from '../ui/ParameterCell';

interface TunerParametersProps {
  setup: TunerSetup;
  progress: StringProgress;
}

export function TunerParameters({ setup, progress }: TunerParametersProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormatters();
  const { getNoteName } = useNoteNames();
  const [noteNaming] = useSetting('noteNaming');
  const { mode, tuningId, stringNoteNumbers, accidental } = setup;
  const { lockedNoteNumber, selectedNoteNumber, lockString } = progress;

  return (
    <ParameterRow>
      {mode === 'bass' && (
        <ParameterCell
          label={t('tuner.strings')}
          value={formatNumber(stringNoteNumbers.length)}
          onPress={() => router.navigate('/bass-strings')}
        />
      )}
      {tuningId !== null && (
        <ParameterCell
          label={t('tuner.tuning')}
          value={t(`tuner.tunings.${tuningId}`)}
          onPress={() => router.navigate('/tuning')}
        />
      )}
      <ParameterCell
        label={getNoteName(A4_NOTE_NUMBER).text}
        value={formatNumber(setup.a4Hz)}
        onPress={() => router.navigate('/reference-pitch')}
      />
      {mode === 'chromatic' ? (
        <ParameterCell
          label={t('tuner.noteNames')}
          value={t(`tuner.noteNamings.${noteNaming}`)}
          onPress={() => router.navigate('/note-names')}
        />
      ) : (
        <ParameterCell
          label={t('tuner.string')}
          value={
            lockedNoteNumber === null
              ? t('tuner.auto')
              : getNoteName(lockedNoteNumber, accidental).text
          }
          onPress={() =>
            lockString(
              lockedNoteNumber === null ? (selectedNoteNumber ?? stringNoteNumbers[0]) : null,
            )
          }
        />
      )}
    </ParameterRow>
  );
}
