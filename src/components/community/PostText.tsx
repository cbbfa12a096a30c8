import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedPost } from '@/src/api/generated';
import { MIN_TOUCH_SIZE } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LINE_COUNT = 10;
const MAX_UNCOLLAPSED_LENGTH = 450;

/** A post's text, in a FlashList row. A long one is collapsed, so that it cannot fill the feed. */
export function PostText({ post: { id, text } }: { post: FeedPost }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;
  return (
    <View>
      <AppText numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</AppText>
      {isCollapsed && (
        <Touchable onPress={() => setIsExpanded(true)} style={styles.button}>
          <AppText variant="captionStrong" color="accent">
            {t('community.readMore')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
