import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentType } from 'react';

export interface TabDescriptor {
  routeName: string;
  label: string;
  iconName: keyof typeof MaterialCommunityIcons.glyphMap;
}

export interface TabNavigatorProps {
  tabs: readonly TabDescriptor[];
}

export type TabNavigatorComponent = ComponentType<TabNavigatorProps>;
