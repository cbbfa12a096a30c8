import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StandingWaveFigure } from '../ui/StandingWaveFigure';

const TOPICS = [
  { id: 'microphone', icon: 'microphone-outline' },
  { id: 'localData', icon: 'cellphone-lock' },
  { id: 'community', icon: 'account-group-outline' },
  { id: 'usage', icon: 'chart-bar' },
  { id: 'health', icon: 'heart-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t('privacy.title')} layout="padded">
      <StandingWaveFigure lobeCount={2} height={88} />
      {TOPICS.map(({ id, icon }) => (
        <View key={id} style={styles.topic}>
          <Icon name={icon} color="accent" />
          <View style={styles.text}>
            <AppText role="heading" variant="bodyStrong">
              {t(`privacy.${id}.title`)}
            </AppText>
            <AppText color="secondary">{t(`privacy.${id}.body`)}</AppText>
          </View>
        </View>
      ))}
      <ListGroup>
        <ListRow
          icon="information-outline"
          label={t('privacy.version')}
          value={Constants.expoConfig?.version}
        />
        <ListRow
          icon="text-box-outline"
          label={t('privacy.licenses')}
          onPress={() => router.navigate('/licenses')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
