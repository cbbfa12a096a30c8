import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isValidPostText, MAX_POST_LENGTH, measureTextLength } from '@/src/api/inputRules';
import type { Publishing } from '@/src/hooks/community/usePublishing';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectProfile } from '@/src/store/community/accountSlice';
import { selectIsOffline } from '@/src/store/community/connectionSlice';
import { selectDraft } from '@/src/store/community/draftSlice';
import { spacing } from '@/src/theme';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../OfflineNotice';

function LengthCounter({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const length = measureTextLength(text);
  const values = { length: formatNumber(length), limit: formatNumber(MAX_POST_LENGTH) };
  return (
    <AppText
      aria-label={t('compose.counter', values)}
      variant="valueSmall"
      color={length > MAX_POST_LENGTH ? 'error' : 'secondary'}
      style={styles.counter}
    >
      {values.length} / {values.limit}
    </AppText>
  );
}

/** The counter and the main button, under the reason why the draft has not been published. */
export function PublishBar({ isPending, failureMessage, publish }: Publishing): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { text } = useAppSelector(selectDraft);
  const profile = useAppSelector(selectProfile);
  const isOffline = useAppSelector(selectIsOffline);
  useAnnouncement(failureMessage);

  function renderNotice(): ReactElement | null {
    if (profile === null) return null;
    if (isOffline) return <OfflineNotice message={t('compose.offline')} />;
    if (profile.isSuspended) return <Notice kind="warning" message={t('api.accountSuspended')} />;
    return failureMessage === null ? null : <Notice kind="error" message={failureMessage} />;
  }

  return (
    <>
      {renderNotice()}
      <View style={styles.row}>
        <LengthCounter text={text} />
        <View style={styles.button}>
          {profile === null ? (
            <Button label={t('compose.signIn')} onPress={() => router.navigate('/sign-in')} />
          ) : (
            <Button
              icon="send"
              label={t('compose.publish')}
              isDisabled={!isValidPostText(text) || isOffline || profile.isSuspended}
              isBusy={isPending}
              onPress={publish}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  counter: { minWidth: 96 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
