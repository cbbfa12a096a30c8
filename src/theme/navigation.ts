import { DarkTheme } from 'expo-router';
import type { NativeStackNavigationOptions } from 'expo-router';

import { palette } from './colors';
import { fontFamily } from './typography';

export const NAVIGATION_THEME: typeof DarkTheme = {
  ...DarkTheme,
  colors: {
    primary: palette.accent,
    background: palette.background,
    card: palette.background,
    text: palette.text,
    border: palette.hairline,
    notification: palette.accent,
  },
};

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // On iOS 26 the back swipe starts anywhere by default, which takes drags from sliders and plots.
  fullScreenGestureEnabled: false,
  headerTintColor: palette.accent,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: fontFamily.semibold, fontSize: 18, color: palette.text },
};

export const TAB_ROOT_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerTitleStyle: { fontFamily: fontFamily.bold, fontSize: 24, color: palette.text },
};

export const SHEET_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: 24,
  sheetGrabberVisible: true,
  contentStyle: { backgroundColor: palette.sheet },
};
