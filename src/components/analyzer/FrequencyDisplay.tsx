import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AnalyzerReadout } from '@/src/hooks/analysis/useAnalyzer';
import { useMeasurementFormatters } from '@/src/hooks/analysis/useMeasurementFormatters';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import { useReadout } from '@/src/hooks/useReadoutChannel';
import type { ReadoutChannel } from '@/src/hooks/useReadoutChannel';
import { NO_READING } from '@/src/i18n/createFormatters';
import { fontFamily, palette, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

interface FrequencyDisplayProps {
  readouts: ReadoutChannel<AnalyzerReadout>;
  isListening: boolean;
  isHeld: boolean;
}

/** The large Hz readout, above its note and cents. */
export function FrequencyDisplay({
  readouts,
  isListening,
  isHeld,
}: FrequencyDisplayProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatters();
  const { formatMeasuredHz } = useMeasurementFormatters();
  const { getNearestNoteName } = useNoteNames();
  const frequencyHz = useReadout(readouts, (readout) => readout.frequencyHz);
  const hasSound = useReadout(readouts, ({ peaks }) => peaks.length > 0);

  function describeReading(nameField: 'text' | 'spokenText'): string {
    if (!isListening) return t('measure.waiting');
    if (frequencyHz === null) return t(hasSound ? 'analyzer.noTone' : 'analyzer.prompt');
    const note = getNearestNoteName(frequencyHz);
    return t('analyzer.noteAndCents', {
      note: note[nameField],
      cents: formatSignedNumber(note.cents),
    });
  }

  const value = frequencyHz === null ? NO_READING : formatMeasuredHz(frequencyHz);
  const valueColor = isHeld ? 'accent' : 'text';
  return (
    <View
      accessible
      aria-label={`${value} Hz, ${describeReading('spokenText')}`}
      style={styles.display}
    >
      <View style={styles.valueRow}>
        <AppText variant="readout" color={frequencyHz === null ? 'muted' : valueColor}>
          {value}
        </AppText>
        <AppText variant="readout" color="secondary" style={styles.unit}>
          Hz
        </AppText>
      </View>
      <AppText color="secondary" isCentered style={styles.description}>
        {isHeld && (
          <AppText variant="bodyStrong" color="accent">{`${t('analyzer.held')}  `}</AppText>
        )}
        {describeReading('text')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { paddingVertical: spacing.md, backgroundColor: palette.plot },
  valueRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  unit: { fontFamily: fontFamily.mono, fontSize: 20, lineHeight: 26 },
  description: { paddingHorizontal: SCREEN_PADDING, fontVariant: ['tabular-nums'] },
});
