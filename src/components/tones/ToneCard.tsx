import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePlayableTone } from '@/src/hooks/tones/usePlayableTone';
import type { LibraryTone } from '@/src/store/tones/toneSelectors';
import { palette, radius, SCREEN_PADDING, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { Card, cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { ToneActions } from './ToneActions';

const PLAY_MARK_SIZE = 42;
/** With less width than this for the play area, the actions wrap to a second line. */
const MIN_PLAY_AREA_WIDTH = 180;

export function ToneCard({ tone }: { tone: LibraryTone }): ReactElement | null {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const playableTone = usePlayableTone(tone.id);
  if (playableTone === null) return null;

  const { name, frequencyText, spokenName, toggleLabel, isPlaying, togglePlayback } = playableTone;
  const note = t(tone.noteKey);
  return (
    <Card style={[styles.card, isPlaying && cardStyles.active]}>
      <Touchable
        aria-label={`${toggleLabel}. ${note}`}
        onPress={togglePlayback}
        style={[styles.playArea, { flexBasis: MIN_PLAY_AREA_WIDTH * fontScale }]}
      >
        <View style={[styles.playMark, isPlaying && styles.activePlayMark]}>
          <Icon name={isPlaying ? 'stop' : 'play'} color={isPlaying ? 'onAccent' : 'accent'} />
        </View>
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="value" style={styles.shrinkable}>
              {frequencyText}
            </AppText>
            <AppText variant="bodyStrong" style={styles.shrinkable}>
              {name}
            </AppText>
          </View>
          <AppText variant="caption" color="secondary">
            {note}
          </AppText>
        </View>
      </Touchable>
      <ToneActions tone={tone} spokenName={spokenName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SCREEN_PADDING,
    marginBottom: spacing.sm,
    padding: 0,
  },
  playArea: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  playMark: {
    width: PLAY_MARK_SIZE,
    height: PLAY_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.raised,
  },
  activePlayMark: { backgroundColor: palette.accent },
  text: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  shrinkable: { flexShrink: 1, minWidth: 0 },
});
