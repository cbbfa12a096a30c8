import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlayableTone } from '@/src/hooks/tones/usePlayableTone';
import { spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MAX_NAME_WIDTH = 160;

export function FavoriteCard({ toneId }: { toneId: string }): ReactElement | null {
  const playableTone = usePlayableTone(toneId);
  if (playableTone === null) return null;

  const { name, frequencyText, toggleLabel, isPlaying, togglePlayback } = playableTone;
  return (
    <Touchable
      aria-label={toggleLabel}
      onPress={togglePlayback}
      style={[cardStyles.card, styles.card, isPlaying && cardStyles.active]}
    >
      <Icon name={isPlaying ? 'stop' : 'play'} color="accent" />
      <View>
        <AppText variant="value" numberOfLines={1}>
          {frequencyText}
        </AppText>
        <AppText variant="caption" color="secondary" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: MAX_NAME_WIDTH },
});
