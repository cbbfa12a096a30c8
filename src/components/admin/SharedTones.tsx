import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ToneCount } from '@/src/api/generated';
import { useToneLookup } from '@/src/hooks/tones/useToneLookup';
import { useFormatters } from '@/src/hooks/useFormatters';
import { palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';

/** `tones` is ranked, most shared first. A tone that this app lacks is listed by its id. */
export function SharedTones({ tones }: { tones: ToneCount[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const findTone = useToneLookup();
  return (
    <View style={styles.list}>
      {tones.length === 0 && <AppText color="secondary">{t('admin.noSharedTones')}</AppText>}
      {tones.map(({ toneId, count }) => (
        <View key={toneId} accessible style={styles.tone}>
          <View style={styles.labels}>
            <AppText style={styles.name}>
              {findTone(toneId)?.name ?? toneId}{' '}
              <AppText variant="valueSmall" color="secondary">
                {findTone(toneId)?.frequencyText}
              </AppText>
            </AppText>
            <AppText variant="value">{formatNumber(count)}</AppText>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * count) / tones[0].count}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg, padding: SCREEN_PADDING, paddingBottom: spacing.xl },
  tone: { gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  name: { flex: 1 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.raised },
  bar: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.accent },
});
