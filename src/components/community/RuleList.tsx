import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const RULES = [
  { id: 'respect', icon: 'hand-heart-outline' },
  { id: 'topic', icon: 'sine-wave' },
  { id: 'health', icon: 'medical-bag' },
  { id: 'privacy', icon: 'shield-lock-outline' },
] as const;

export function RuleList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {RULES.map(({ id, icon }) => (
        <Card key={id} style={styles.rule}>
          <Icon name={icon} color="accent" />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`rules.${id}.title`)}</AppText>
            <AppText variant="caption" color="secondary">
              {t(`rules.${id}.detail`)}
            </AppText>
          </View>
        </Card>
      ))}
      <AppText variant="caption" color="muted" style={styles.enforcement}>
        {t('rules.enforcement')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  rule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
  enforcement: { paddingTop: spacing.xs },
});
