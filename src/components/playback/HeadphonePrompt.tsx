import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useIsScreenActive } from '@/src/hooks/useIsScreenActive';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import {
  selectIsHeadphonePromptVisible,
  setHeadphonePromptVisible,
} from '@/src/store/playback/playbackSlice';
import { palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

/** Explains why a binaural beat does not play. It goes once headphones connect or its screen is left. */
export function HeadphonePrompt({ isInset = true }: { isInset?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isScreenActive = useIsScreenActive();
  const isVisible = useAppSelector(selectIsHeadphonePromptVisible) && isScreenActive;
  const title = t('playback.headphones.title');

  useAnnouncement(isVisible ? title : null);

  useEffect(() => {
    if (!isScreenActive) return;
    return () => void dispatch(setHeadphonePromptVisible(false));
  }, [isScreenActive, dispatch]);

  if (!isVisible) return null;
  return (
    <View style={[styles.prompt, isInset && styles.inset]}>
      <Icon name="headphones" size={28} color="warning" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {t('playback.headphones.message')}
        </AppText>
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        color="secondary"
        onPress={() => dispatch(setHeadphonePromptVisible(false))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.warningSurface,
  },
  inset: { marginHorizontal: SCREEN_PADDING, marginVertical: spacing.xs },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
});
