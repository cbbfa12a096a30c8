import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRestrictedMembers } from '@/src/hooks/community/useRestrictedMembers';
import type { Restriction } from '@/src/hooks/community/useRestrictedMembers';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '@/src/theme';

import { Avatar } from '../community/Avatar';
import { RequestFailure } from '../community/RequestFailure';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SkeletonRows } from '../ui/SkeletonRows';
import { StatusView } from '../ui/StatusView';
import { Touchable } from '../ui/Touchable';

/** Blocked or suspended members, each with a button that ends the restriction. */
export function RestrictedMemberList({ restriction }: { restriction: Restriction }): ReactElement {
  const { t } = useTranslation();
  const { members, error, isPending, retry, revokeRestriction } = useRestrictedMembers(restriction);
  const description = t(`members.${restriction}.description`);
  const actionLabel = t(`members.${restriction}.action`);

  if (error !== null) return <RequestFailure error={error} onRetry={retry} />;
  if (members === undefined) return <SkeletonRows />;
  if (members.length === 0) {
    return (
      <StatusView
        icon="account-check-outline"
        title={t(`members.${restriction}.empty`)}
        message={description}
      />
    );
  }
  return (
    <FlashList
      data={members}
      keyExtractor={(member) => member.uid}
      ListHeaderComponent={
        <AppText color="secondary" style={styles.description}>
          {description}
        </AppText>
      }
      renderItem={({ item: { uid, displayName } }) => (
        <Card style={styles.row}>
          <Avatar name={displayName} />
          <AppText variant="bodyStrong" style={styles.name}>
            {displayName}
          </AppText>
          <Touchable
            aria-label={`${actionLabel}: ${displayName}`}
            disabled={isPending}
            onPress={() => revokeRestriction(uid)}
            style={styles.button}
          >
            <AppText variant="bodyStrong" color="accent">
              {actionLabel}
            </AppText>
          </Touchable>
        </Card>
      )}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SCREEN_PADDING },
  description: { paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '30%' },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: 'auto',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
