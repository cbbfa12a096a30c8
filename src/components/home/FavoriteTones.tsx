import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/src/hooks/useStore';
import { selectPlayingSound } from '@/src/store/playback/playbackSelectors';
import { selectFavoriteTones } from '@/src/store/tones/toneSelectors';
import { SCREEN_PADDING, spacing } from '@/src/theme';

import { HighPitchNotice } from '../tones/HighPitchNotice';
import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';

import { FavoriteCard } from './FavoriteCard';

function NoFavoritesCard(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable
      onPress={() => router.navigate('/tones')}
      style={[cardStyles.card, styles.emptyCard]}
    >
      <Icon name="star-outline" color="accent" />
      <View style={styles.emptyText}>
        <AppText variant="bodyStrong">{t('home.noFavorites.title')}</AppText>
        <AppText variant="caption" color="secondary">
          {t('home.noFavorites.message')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </Touchable>
  );
}

export function FavoriteTones(): ReactElement {
  const { t } = useTranslation();
  const tones = useAppSelector(selectFavoriteTones);
  const sound = useAppSelector(selectPlayingSound);
  const playingTone =
    sound?.kind === 'tone' ? tones.find(({ id }) => id === sound.toneId) : undefined;

  return (
    <View testID="home-favorites" style={styles.section}>
      <View style={styles.inset}>
        <SectionLabel title={t('tones.favorites')} />
      </View>
      {tones.length === 0 ? (
        <NoFavoritesCard />
      ) : (
        <FlashList
          horizontal
          data={tones}
          renderItem={({ item }) => <FavoriteCard toneId={item.id} />}
          keyExtractor={({ id }) => id}
          showsHorizontalScrollIndicator={false}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {playingTone?.isHighPitched && (
        <View style={styles.inset}>
          <HighPitchNotice />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  inset: { paddingHorizontal: SCREEN_PADDING },
  list: { paddingLeft: SCREEN_PADDING, paddingRight: spacing.sm },
  emptyCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  emptyText: { flex: 1 },
});
