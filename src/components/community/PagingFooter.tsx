import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Paging } from '@/src/hooks/community/getPaging';
import { BUTTON_HEIGHT, palette, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface PagingFooterProps {
  paging: Paging;
  completeMessage?: string;
}

/** The last row of a list that loads in pages. */
export function PagingFooter({
  paging: { status, loadNextPage },
  completeMessage,
}: PagingFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {status === 'loading' && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={palette.accent} />
      )}
      {status === 'idle' && (
        <Button variant="plain" label={t('community.paging.more')} onPress={loadNextPage} />
      )}
      {status === 'failed' && (
        <Notice
          kind="info"
          message={t('community.paging.failed')}
          action={{ label: t('common.retry'), onPress: loadNextPage }}
        />
      )}
      {status === 'complete' && completeMessage !== undefined && (
        <AppText variant="caption" color="muted" isCentered>
          {completeMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: BUTTON_HEIGHT, justifyContent: 'center', marginBottom: spacing.lg },
});
