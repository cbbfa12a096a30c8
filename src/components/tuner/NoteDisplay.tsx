import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Accidental } from '@/src/dsp/notes';
import type { TuningDirection } from '@/src/dsp/tuner/tunerReading';
import type { TunerReadouts } from '@/src/hooks/tuner/useTuner';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import { NO_READING } from '@/src/i18n/createFormatters';
import { fontFamily, spacing } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';

import type { GaugeGeometry } from './gaugeGeometry';

export type IdleStatus = 'playNote' | 'playString' | 'referenceTone';

const STATUS_APPEARANCES: Record<
  TuningDirection | IdleStatus,
  { icon: IconName; color: PaletteColor }
> = {
  inTune: { icon: 'check-bold', color: 'inTune' },
  tuneUp: { icon: 'arrow-up-bold', color: 'accent' },
  tuneDown: { icon: 'arrow-down-bold', color: 'accent' },
  playNote: { icon: 'microphone-outline', color: 'secondary' },
  playString: { icon: 'microphone-outline', color: 'secondary' },
  referenceTone: { icon: 'volume-high', color: 'secondary' },
};

interface NoteDisplayProps {
  geometry: GaugeGeometry;
  readouts: TunerReadouts;
  accidental: Accidental;
  /** The status to show while there is no reading. */
  idleStatus: IdleStatus;
}

/** The large note name under the arc, and which way to turn the peg. */
export function NoteDisplay({
  geometry,
  readouts,
  accidental,
  idleStatus,
}: NoteDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { getNoteName } = useNoteNames();
  const noteNumber = useReadout(readouts, (reading) => reading?.targetNoteNumber);
  const status = useReadout(readouts, (reading) => reading?.direction ?? idleStatus);

  const note = noteNumber === undefined ? null : getNoteName(noteNumber, accidental);
  const statusText = t(`tuner.status.${status}`);
  const { icon, color } = STATUS_APPEARANCES[status];
  const noteColor = status === 'inTune' ? 'inTune' : 'text';

  const { centerY, radius } = geometry;
  const lineHeight = 0.72 * radius;
  // A name such as Sol is set smaller, to fit under the arc.
  const fontSize = (note !== null && note.natural.length > 1 ? 0.46 : 0.62) * radius;
  const suffixStyle = { fontSize: 0.2 * radius, lineHeight: 0.26 * radius };

  return (
    <View
      accessible
      testID="tuner-note"
      aria-label={note === null ? statusText : `${note.spokenText}, ${statusText}`}
      style={[styles.display, { top: centerY - 0.66 * radius }]}
    >
      <View style={styles.noteRow}>
        <View style={styles.side} />
        <AppText
          variant="readout"
          color={note === null ? 'muted' : noteColor}
          style={{ fontSize, lineHeight }}
        >
          {note?.natural ?? NO_READING}
        </AppText>
        <View style={[styles.side, { paddingVertical: 0.07 * radius }]}>
          <AppText variant="readout" color={noteColor} style={[styles.accidental, suffixStyle]}>
            {note?.accidentalSign}
          </AppText>
          <AppText variant="readout" color={noteColor} style={[styles.octave, suffixStyle]}>
            {note?.octave}
          </AppText>
        </View>
      </View>
      <View style={styles.statusRow}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.3}>
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { position: 'absolute', left: 0, right: 0 },
  noteRow: { flexDirection: 'row' },
  side: { flex: 1, justifyContent: 'space-between' },
  accidental: { fontFamily: fontFamily.regular },
  octave: { fontFamily: fontFamily.mono },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
