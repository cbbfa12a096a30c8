import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import type { TabNavigatorProps } from '@/src/services/tabNavigator';
import { fontFamily, palette } from '@/src/theme';

/** In a browser, `NativeTabs` draws a top bar without icons. */
export function PreviewTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamily.regular,
          fontSize: 10,
          marginHorizontal: -6,
          maxWidth: 80,
        },
        tabBarStyle: { height: 56 },
      }}
    >
      {tabs.map(({ routeName, label, iconName }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: label,
            tabBarAccessibilityLabel: label,
            tabBarIcon: ({ color }) => (
              <MaterialCommunityIcons name={iconName} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
