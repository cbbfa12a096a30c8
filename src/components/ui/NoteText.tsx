import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { NoteName } from '@/src/hooks/useNoteNames';
import { fontFamily } from '@/src/theme';
import type { PaletteColor } from '@/src/theme';

import { FittedValue } from './FittedValue';

interface NoteTextProps {
  note: NoteName;
  color?: PaletteColor;
}

/** A monospaced note name on one line. Its sign is set in Inter, since JetBrains Mono lacks it. */
export function NoteText({ note, color }: NoteTextProps): ReactElement {
  return (
    <FittedValue color={color} style={note.text.length > 3 && styles.compact}>
      {note.natural}
      <Text style={styles.sign}>{note.accidentalSign}</Text>
      {note.octave}
    </FittedValue>
  );
}

const styles = StyleSheet.create({
  sign: { fontFamily: fontFamily.semibold },
  compact: { fontSize: 13 },
});
