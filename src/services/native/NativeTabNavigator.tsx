import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactElement } from 'react';

import { fontFamily, palette } from '@/src/theme';

import type { TabNavigatorProps } from '../tabNavigator';

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  return (
    <NativeTabs
      backgroundColor={palette.background}
      tintColor={palette.accent}
      iconColor={{ default: palette.secondary, selected: palette.accent }}
      indicatorColor={palette.accentSurface}
      rippleColor={palette.accentSurface}
      labelStyle={{
        default: { fontFamily: fontFamily.regular, color: palette.secondary },
        selected: { fontFamily: fontFamily.regular, color: palette.accent },
      }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ routeName, label, iconName }) => (
        <NativeTabs.Trigger key={routeName} name={routeName}>
          <NativeTabs.Trigger.Icon
            src={<NativeTabs.Trigger.VectorIcon family={MaterialCommunityIcons} name={iconName} />}
            renderingMode="template"
          />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
