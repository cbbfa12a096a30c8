import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/src/hooks/useFormatters';
import { useNoteNames } from '@/src/hooks/useNoteNames';
import type { CustomTone } from '@/src/store/tones/customTonesSlice';
import { fontFamily, palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

import { WAVEFORM_ICONS } from './waveformIcons';

/** The frequency, waveform and nearest note of the custom tone that a sheet is about. */
export function ToneSummary({ hz, waveform }: Pick<CustomTone, 'hz' | 'waveform'>): ReactElement {
  const { t } = useTranslation();
  const { formatFrequency } = useFormatters();
  const { getNearestNoteName } = useNoteNames();
  return (
    <View accessible style={styles.summary}>
      <Icon name={WAVEFORM_ICONS[waveform]} size={36} color="accent" />
      <View style={styles.text}>
        <AppText variant="title" style={styles.frequency}>
          {formatFrequency(hz)}
        </AppText>
        <AppText variant="caption" color="secondary">
          {`${t(`tones.waveformNotes.${waveform}`)} · ${getNearestNoteName(hz).text}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.plot,
  },
  text: { flex: 1 },
  frequency: { fontFamily: fontFamily.mono },
});
