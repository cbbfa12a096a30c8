import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeNoteFrequency } from '@/src/dsp/notes';
import { useReferenceTone } from '@/src/hooks/playback/useReferenceTone';
import type { TunerSetup } from '@/src/hooks/tuner/useTunerSetup';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { MIN_TOUCH_SIZE, spacing } from '@/src/theme';

import { Icon } from '../ui/Icon';
import { NoteText } from '../ui/NoteText';
import { Touchable } from '../ui/Touchable';

interface ReferenceToneButtonProps {
  noteNumber: number;
  setup: TunerSetup;
}

/** Sounds the target pitch of a note, for tuning by ear. */
export function ReferenceToneButton({ noteNumber, setup }: ReferenceToneButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isSounding, playReferenceTone, stopReferenceTone } = useReferenceTone();
  const note = useNoteNames().getNoteName(noteNumber, setup.accidental);

  function handlePress(): void {
    if (isSounding) stopReferenceTone();
    else playReferenceTone(computeNoteFrequency(noteNumber, setup.a4Hz));
  }

  return (
    <Touchable
      aria-label={
        isSounding ? t('common.stop') : t('tuner.playReference', { note: note.spokenText })
      }
      onPress={handlePress}
      style={styles.button}
    >
      <Icon name={isSounding ? 'stop' : 'volume-high'} color="accent" />
      <NoteText note={note} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
