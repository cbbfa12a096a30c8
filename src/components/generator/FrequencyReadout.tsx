import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { countFractionDigits } from '@/src/hooks/generator/frequencySteps';
import { useSoundSetting } from '@/src/hooks/playback/useSoundSetting';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { fontFamily, palette, SCREEN_PADDING, spacing, typography } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

/** The width of "19,999.95" and the unit, in multiples of the font size. */
const MAX_WIDTH_EM = 6.1;
const UNIT_SCALE = 0.3;

/** The large frequency and its nearest note. A tap opens the sheet for typing one. */
export function FrequencyReadout(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { width } = useWindowDimensions();
  const { formatNumber, formatSignedNumber, formatFrequency } = useFormatters();
  const { getNearestNoteName } = useNoteNames();
  const { value: frequencyHz } = useSoundSetting('generatorHz');

  const note = getNearestNoteName(frequencyHz);
  const cents = formatSignedNumber(note.cents);
  const describeNote = (name: string): string => t('generator.noteAndCents', { note: name, cents });
  const fontSize = Math.min(typography.readout.fontSize, (width - spacing.sm) / MAX_WIDTH_EM);

  return (
    <Touchable
      aria-label={`${formatFrequency(frequencyHz)}, ${describeNote(note.spokenText)}. ${t('generator.typeFrequency')}`}
      onPress={() => router.navigate('/generator-frequency')}
      style={styles.readout}
    >
      <AppText
        testID="generator-frequency"
        variant="readout"
        isCentered
        style={{ fontSize, lineHeight: 1.2 * fontSize }}
      >
        {formatNumber(frequencyHz, countFractionDigits(frequencyHz))}
        <AppText
          variant="readout"
          color="secondary"
          style={[styles.unit, { fontSize: UNIT_SCALE * fontSize, lineHeight: 1.2 * fontSize }]}
        >
          {'\u00a0Hz'}
        </AppText>
      </AppText>
      <AppText variant="caption" color="secondary" isCentered style={styles.caption}>
        <AppText variant="captionStrong">{describeNote(note.text)}</AppText>
        {` · ${t('generator.tapToType')}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { paddingVertical: spacing.sm, backgroundColor: palette.plot },
  unit: { fontFamily: fontFamily.mono },
  caption: { paddingHorizontal: SCREEN_PADDING, fontVariant: ['tabular-nums'] },
});
