import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentTime } from '@/src/hooks/community/useCurrentTime';
import { useDashboard } from '@/src/hooks/community/useDashboard';
import { useModeration } from '@/src/hooks/community/useModeration';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';
import { SCREEN_PADDING } from '@/src/theme';

import { AccessGate } from '../community/AccessGate';
import { createRefreshControl } from '../community/createRefreshControl';
import { PagingFooter } from '../community/PagingFooter';
import { RequestFailure } from '../community/RequestFailure';
import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SectionBand } from '../ui/SectionBand';
import { SkeletonRows } from '../ui/SkeletonRows';

import { KpiOverview } from './KpiOverview';
import { ReportedPostCard } from './ReportedPostCard';

function DashboardView(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const dashboard = useDashboard();
  const moderation = useModeration();
  const { kpis, reportedPosts, error, paging } = dashboard;

  if (error !== null && !dashboard.isRefreshing) {
    return <RequestFailure error={error} onRetry={dashboard.refresh} />;
  }
  if (kpis === undefined || reportedPosts === undefined) return <SkeletonRows />;
  return (
    <FlashList
      testID="dashboard"
      data={reportedPosts}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => (
        <ReportedPostCard post={item} nowMs={nowMs} moderation={moderation} />
      )}
      drawDistance={800}
      onEndReached={paging.loadNextPage}
      refreshControl={createRefreshControl(dashboard)}
      ListHeaderComponent={
        <>
          <KpiOverview kpis={kpis} />
          <SectionBand title={t('admin.reportedPosts')} />
        </>
      }
      ListEmptyComponent={
        <AppText color="secondary" style={styles.emptyMessage}>
          {t('admin.noReportedPosts')}
        </AppText>
      }
      ListFooterComponent={<PagingFooter paging={paging} />}
    />
  );
}

export function AdminScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isAdmin = useAppSelector((state) => selectProfile(state)?.role === 'admin');
  const suspensionsButton = (
    <IconButton
      icon="account-lock-outline"
      label={t('members.suspended.title')}
      onPress={() => router.navigate('/suspended-members')}
    />
  );
  return (
    <Screen
      title={t('admin.title')}
      layout="fixed"
      headerRight={isAdmin ? suspensionsButton : undefined}
    >
      <AccessGate isAdminOnly>
        <DashboardView />
      </AccessGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: SCREEN_PADDING },
});
