import type {
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { JSXElementConstructor, ReactElement } from 'react';

import type { Palette } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';

import { useHasSideBar } from './SideBarLayout';
import { type TabItem, useTabItems } from './use-tab-items';

interface Props {
  Navigator: JSXElementConstructor<Pick<BottomTabNavigatorProps, 'screenOptions' | 'tabBar'>>;
}

/** Adds the labels, icons and live badges to the static `Tabs` navigator. */
export function TabNavigator({ Navigator }: Props): ReactElement {
  const palette = usePalette();
  const items = useTabItems();
  const hasSideBar = useHasSideBar();

  // `SideBarLayout` renders the side bar. The position makes the tab bar's reported height 0.
  if (hasSideBar) {
    return <Navigator tabBar={() => null} screenOptions={{ tabBarPosition: 'left' }} />;
  }
  return (
    <Navigator
      screenOptions={({ route }) => {
        const item = items.find(({ name }) => name === route.name);
        return item ? getTabOptions(item, palette) : {};
      }}
    />
  );
}

interface TabIconProps {
  icon: LucideIcon;
  color: string;
  isFocused: boolean;
}

/** A separate component, so that React Compiler skips the icons that a tab change does not affect. */
function TabIcon({ icon: Icon, color, isFocused }: TabIconProps): ReactElement {
  return <Icon aria-hidden color={color} size={22} strokeWidth={isFocused ? 2.4 : 1.8} />;
}

function getTabOptions(item: TabItem, palette: Palette): BottomTabNavigationOptions {
  const { icon, label, badge, accessibilityLabel } = item;
  return {
    title: label,
    tabBarAccessibilityLabel: badge && accessibilityLabel,
    tabBarIcon: ({ color, focused }) => <TabIcon icon={icon} color={color} isFocused={focused} />,
    tabBarBadge: badge,
    tabBarBadgeStyle: {
      fontSize: 11,
      fontWeight: '700',
      color: palette.onAccent,
      backgroundColor: palette.accent,
    },
    tabBarInactiveTintColor: palette.soft,
    // `minWidth` extends into the item's padding, so five labels fit a 320-point window.
    tabBarLabelStyle: {
      minWidth: 64,
      fontFamily: 'System',
      fontSize: 11,
      lineHeight: 14,
      fontWeight: '600',
    },
    // Without a bottom safe-area inset, the default height clips the labels.
    tabBarStyle: { minHeight: 58 },
  };
}
