import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { STACK_SCREEN_OPTIONS, TAB_ROOT_SCREEN_OPTIONS } from '@/src/theme/navigation';

/**
 * The stack of one tab. Its own provider measures the tab's bottom inset: the tab bar's height on
 * iOS, where content extends under the bar, and zero on Android, where content ends above it.
 */
export function TabStack({ rootRouteName }: { rootRouteName: string }): ReactElement {
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ ...STACK_SCREEN_OPTIONS, title: '' }}>
        <Stack.Screen name={rootRouteName} options={TAB_ROOT_SCREEN_OPTIONS} />
      </Stack>
    </SafeAreaProvider>
  );
}
