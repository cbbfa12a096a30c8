import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { getLoadedPosts } from '@/src/api/feed/feedQuery';
import type { FeedPost, UserProfile } from '@/src/api/generated';
import { usePostActions } from '@/src/hooks/community/usePostActions';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';
import { palette } from '@/src/theme';

import { Sheet } from '../layout/Sheet';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface ActionListProps {
  post: FeedPost;
  profile: UserProfile;
}

function ActionList({ post, profile }: ActionListProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { isPending, copyText, reportPost, blockAuthor, deletePost } = usePostActions(goBack);
  const isOwnPost = post.authorUid === profile.uid;

  if (isPending) {
    return <ActivityIndicator accessibilityLabel={t('common.loading')} color={palette.accent} />;
  }
  return (
    <ListGroup>
      <ListRow
        icon="content-copy"
        label={t('community.copy.action')}
        onPress={() => copyText(post)}
      />
      {!isOwnPost && !post.reportedByMe && (
        <ListRow
          icon="flag-outline"
          label={t('community.report.action')}
          onPress={() => reportPost(post)}
        />
      )}
      {!isOwnPost && (
        <ListRow
          icon="account-cancel-outline"
          label={t('community.block.action', { name: post.authorName })}
          onPress={() => blockAuthor(post)}
        />
      )}
      {(isOwnPost || profile.role === 'admin') && (
        <ListRow
          icon="trash-can-outline"
          label={t('community.delete.action')}
          isDestructive
          onPress={() => deletePost(post)}
        />
      )}
    </ListGroup>
  );
}

export function PostActionsSheet(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const queryClient = useQueryClient();
  const profile = useAppSelector(selectProfile);
  // Read once, so that the sheet keeps its content while it closes after a deletion.
  const [post] = useState(() => getLoadedPosts(queryClient).find((item) => item.id === id));

  if (post === undefined || profile === null) {
    return (
      <Sheet title={t('community.postOptions')}>
        <Notice kind="info" message={t(profile ? 'api.postNotFound' : 'api.unauthenticated')} />
      </Sheet>
    );
  }
  return (
    <Sheet title={post.authorName}>
      <AppText color="secondary" numberOfLines={2}>
        {post.text}
      </AppText>
      <ActionList post={post} profile={profile} />
    </Sheet>
  );
}
