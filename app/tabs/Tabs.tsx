import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { deferred } from '@/components/deferred';
import type { Palette } from '@/constants/palette';
import { usePalette } from '@/contexts/theme';
import { hapticTap } from '@/lib/haptics';

import { asMember } from '../access';
import { HomeScreen } from '../requests/HomeScreen';
import { useHasSideBar } from './SideBarLayout';
import { type TabItem, TABS, useTabItems } from './tab-items';

// The default on iOS and Android. On the web it removes inactive tabs from the focus order.
if (Platform.OS === 'web') enableScreens();

export const Tabs = createBottomTabNavigator({
  screenListeners: { tabPress: hapticTap },
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Inbox: {
      if: asMember(TABS.Inbox.isVisibleTo),
      screen: deferred(async () => (await import('../inbox/InboxScreen')).InboxScreen),
      linking: 'inbox',
    },
    Dashboard: {
      if: asMember(TABS.Dashboard.isVisibleTo),
      screen: deferred(async () => (await import('../dashboard/DashboardScreen')).DashboardScreen),
      linking: 'dashboard',
    },
    Activity: {
      screen: deferred(async () => (await import('../activity/ActivityScreen')).ActivityScreen),
      linking: 'activity',
    },
    Settings: {
      screen: deferred(async () => (await import('../settings/SettingsScreen')).SettingsScreen),
      linking: 'settings',
    },
  },
}).with(function TabNavigator({ Navigator }) {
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
});

function getTabOptions(item: TabItem, palette: Palette): BottomTabNavigationOptions {
  const { icon: Icon, label, badge, accessibilityLabel } = item;
  return {
    title: label,
    tabBarAccessibilityLabel: badge && accessibilityLabel,
    tabBarIcon: ({ color, focused }) => (
      <Icon aria-hidden color={color} size={22} strokeWidth={focused ? 2.4 : 1.8} />
    ),
    tabBarBadge: badge,
    tabBarBadgeStyle: {
      fontSize: 11,
      fontWeight: '700',
      color: palette.onAccent,
      backgroundColor: palette.accent,
    },
    tabBarInactiveTintColor: palette.soft,
    // `minWidth` extends into the item's padding, so five labels fit a 320-point window.
    tabBarLabelStyle: { minWidth: 64, fontSize: 11, lineHeight: 14, fontWeight: '600' },
    // Without a bottom safe-area inset, the default height clips the labels.
    tabBarStyle: { minHeight: 58 },
  };
}
