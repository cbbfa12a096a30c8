import { Stack, ThemeProvider } from 'expo-router';
import type { NativeStackNavigationOptions } from 'expo-router';
import type { ReactElement } from 'react';

import {
  NAVIGATION_THEME,
  SHEET_SCREEN_OPTIONS,
  STACK_SCREEN_OPTIONS,
} from '@/src/theme/navigation';

/** A route's group decides how it is presented. */
function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  if (routeName.startsWith('(tabs)')) return { headerShown: false };
  if (routeName.startsWith('(sheets)')) return SHEET_SCREEN_OPTIONS;
  return { ...STACK_SCREEN_OPTIONS, title: '' };
}

export function RootStack(): ReactElement {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={({ route }) => getScreenOptions(route.name)} />
    </ThemeProvider>
  );
}
