import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeNoteFrequency } from '@/src/dsp/notes';
import type { StringProgress } from '@/src/hooks/tuner/useStringProgress';
import type { TunerReadouts } from '@/src/hooks/tuner/useTuner';
import type { TunerSetup } from '@/src/hooks/tuner/useTunerSetup';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import { palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { NoteText } from '../ui/NoteText';
import { Selectable } from '../ui/Selectable';

interface StringButtonProps {
  noteNumber: number;
  setup: TunerSetup;
  progress: StringProgress;
  readouts: TunerReadouts;
}

/** One string. It lights up while it sounds, and a tap locks or unlocks the tuner on it. */
export function StringButton({
  noteNumber,
  setup,
  progress,
  readouts,
}: StringButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const note = useNoteNames().getNoteName(noteNumber, setup.accidental);
  const direction = useReadout(readouts, (reading) =>
    reading?.targetNoteNumber === noteNumber ? reading.direction : undefined,
  );

  const isLocked = progress.lockedNoteNumber === noteNumber;
  const isTuned = progress.tunedNoteNumbers.includes(noteNumber);
  const isInTune = direction === 'inTune';
  const tunedColor = isInTune ? 'onAccent' : 'inTune';

  return (
    <Selectable
      aria-label={isTuned ? t('tuner.tunedString', { note: note.spokenText }) : note.spokenText}
      accessibilityHint={t('tuner.lockHint')}
      isSelected={isLocked}
      onSelect={() => progress.lockString(isLocked ? null : noteNumber)}
      style={[
        styles.button,
        (isLocked || direction !== undefined) && styles.active,
        isInTune && styles.inTune,
      ]}
    >
      <NoteText note={note} color={isInTune || isTuned ? tunedColor : 'text'} />
      {isTuned ? (
        <Icon name="check-bold" size={14} color={tunedColor} />
      ) : (
        <AppText variant="axis" color={isInTune ? 'onAccent' : 'secondary'} numberOfLines={1}>
          {formatNumber(computeNoteFrequency(noteNumber, setup.a4Hz), 1)}
        </AppText>
      )}
      {isLocked && (
        <View style={styles.lockBadge}>
          <Icon name="lock" size={11} color="onAccent" />
        </View>
      )}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: palette.surface,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  active: { borderColor: palette.accent, backgroundColor: palette.accentSurface },
  inTune: { borderColor: palette.inTune, backgroundColor: palette.inTune },
  lockBadge: {
    position: 'absolute',
    top: -spacing.sm,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
});
