import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import licenses from '@/src/data/licenses.json';
import { spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen title={t('privacy.licenses')} layout="padded">
      <ListGroup>
        {licenses.map(({ name, license, text }) => (
          <View key={name}>
            <ListRow
              icon="package-variant-closed"
              label={name}
              value={license}
              onPress={() => setExpandedName(name === expandedName ? null : name)}
            />
            {name === expandedName && (
              <AppText variant="caption" color="secondary" style={styles.text}>
                {text}
              </AppText>
            )}
          </View>
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
