import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/theme';

import { Screen } from '../layout/Screen';

import { FavoriteTones } from './FavoriteTones';
import { LanguageButton } from './LanguageButton';
import { StreakBanner } from './StreakBanner';
import { ToolGrid } from './ToolGrid';

const APP_NAME = 'Antinode';

export function HomeTab(): ReactElement {
  return (
    <Screen title={APP_NAME} headerRight={<LanguageButton />}>
      <StreakBanner />
      <View style={styles.sections}>
        <FavoriteTones />
        <ToolGrid />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingVertical: spacing.lg },
});
