import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLinkedSession } from '@/src/hooks/journal/useLinkedSession';
import { useLinkedToneName } from '@/src/hooks/journal/useLinkedToneName';
import { useFormatters } from '@/src/hooks/useFormatters';
import { MAX_TITLE_LENGTH } from '@/src/store/journal/entry';
import type { JournalEntry } from '@/src/store/journal/entry';
import { createExcerpt } from '@/src/store/journal/search';
import { palette, radius, spacing } from '@/src/theme';

import { AppText } from '../ui/AppText';
import { cardStyles } from '../ui/Card';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

import { formatSessionName } from './formatSessionName';
import { MoodFace } from './MoodFace';

function LinkTag({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={14} color="accent" />
      <AppText variant="label" color="secondary" numberOfLines={1} style={styles.shrinkable}>
        {text}
      </AppText>
    </View>
  );
}

interface EntryCardProps {
  entry: JournalEntry;
  isDraft: boolean;
  searchTerms: string[];
}

export function EntryCard({ entry, isDraft, searchTerms }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDateTime } = useFormatters();
  const { id, mood } = entry;
  const toneName = useLinkedToneName(entry.toneId);
  const session = useLinkedSession(entry.sessionId);
  const sessionName = session && formatSessionName(t, session);
  const title = entry.title.trim().slice(0, MAX_TITLE_LENGTH) || t('journal.untitled');
  const subtitle = isDraft ? t('journal.draft.label') : formatDateTime(entry.createdAt);
  const excerpt = createExcerpt(entry.body, searchTerms);
  const moodText = `${t('journal.fields.mood')}: ${t(`journal.moods.${mood}`)}`;

  return (
    <Touchable
      aria-label={[title, subtitle, moodText, toneName, sessionName, excerpt]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate({ pathname: '/journal-entry', params: { id } })}
      style={[cardStyles.card, styles.card, isDraft && cardStyles.active]}
    >
      <View style={styles.header}>
        <MoodFace mood={mood} size={36} />
        <View style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={isDraft ? 'accent' : 'secondary'}>
            {subtitle}
          </AppText>
        </View>
      </View>
      {excerpt !== '' && <AppText numberOfLines={2}>{excerpt}</AppText>}
      {(toneName !== undefined || sessionName !== undefined) && (
        <View style={styles.tags}>
          {toneName !== undefined && <LinkTag icon="sine-wave" text={toneName} />}
          {sessionName !== undefined && <LinkTag icon="timer-outline" text={sessionName} />}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: 2 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: palette.plot,
  },
});
