import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShareToCommunity } from '@/src/hooks/community/useShareToCommunity';
import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { selectFavoriteByToneId } from '@/src/store/tones/favoritesSlice';
import type { LibraryTone } from '@/src/store/tones/toneSelectors';
import { toggleFavorite } from '@/src/store/tones/toneThunks';

import { IconButton } from '../ui/IconButton';

interface ToneActionsProps {
  tone: LibraryTone;
  spokenName: string;
}

/** The edit, favorite and share buttons of a tone's card. */
export function ToneActions({ tone: { id, group }, spokenName }: ToneActionsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { shareTone } = useShareToCommunity();
  const isFavorite = useAppSelector((state) => selectFavoriteByToneId(state, id) !== undefined);

  function handleFavoritePress(): void {
    haptics.playPattern('selection');
    dispatch(toggleFavorite(id));
  }

  return (
    <View style={styles.actions}>
      {group === 'custom' && (
        <IconButton
          icon="pencil-outline"
          label={t('tones.actions.edit', { tone: spokenName })}
          color="secondary"
          onPress={() => router.navigate({ pathname: '/edit-tone', params: { id } })}
        />
      )}
      <IconButton
        icon={isFavorite ? 'star' : 'star-outline'}
        label={t(`tones.actions.${isFavorite ? 'removeFavorite' : 'addFavorite'}`, {
          tone: spokenName,
        })}
        color={isFavorite ? 'accent' : 'secondary'}
        onPress={handleFavoritePress}
      />
      <IconButton
        icon="share-variant-outline"
        label={t('tones.actions.share', { tone: spokenName })}
        color="secondary"
        onPress={() => shareTone(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
