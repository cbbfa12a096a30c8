import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { Card } from './Card';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

/** The loading state of a card list. */
export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.line, { width: '40%' }]} />
          <View style={[styles.line, { width: '90%' }]} />
          <View style={[styles.line, { width: '65%' }]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', gap: spacing.sm, padding: SCREEN_PADDING },
  row: { gap: spacing.md, padding: spacing.lg },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: palette.raised },
});
