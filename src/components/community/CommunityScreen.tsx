import { useIsFocused, useRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';

import { Screen } from '../layout/Screen';
import { IconButton } from '../ui/IconButton';

import { AccessGate } from './AccessGate';
import { FeedView } from './FeedView';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedIn = useAppSelector((state) => selectProfile(state) !== null);

  // Native tabs mount every tab at launch, and the feed must not connect before it is opened.
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  const composeButton = (
    <IconButton
      icon="square-edit-outline"
      label={t('compose.title')}
      onPress={() => router.navigate('/compose')}
    />
  );
  return (
    <Screen
      title={t('tabs.community')}
      layout="fixed"
      headerRight={isSignedIn ? composeButton : undefined}
    >
      <AccessGate>{hasBeenFocused && <FeedView />}</AccessGate>
    </Screen>
  );
}
