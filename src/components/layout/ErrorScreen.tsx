import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette } from '@/src/theme';

import { StatusView } from '../ui/StatusView';

/** Needs no navigator and no store, since it replaces them when they fail. */
export function ErrorScreen({ retry }: { retry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <StatusView
        icon="alert-circle-outline"
        title={t('errors.unexpected.title')}
        message={t('errors.unexpected.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.background },
});
