import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';

import { deferred } from '@/components/deferred';
import { palettes } from '@/constants/palette';
import { isReviewer, oversees } from '@/domain/organization/member';
import { hapticTap } from '@/lib/haptics';

import { asMember } from './access';
import { HomeScreen } from './requests/HomeScreen';

const ICONS = { Home: House, Inbox, Dashboard: ChartPie, Settings };

export const Tabs = createBottomTabNavigator({
  screenListeners: { tabPress: hapticTap },
  screenOptions: ({ route, theme }) => {
    const name = route.name as keyof typeof ICONS;
    const Icon = ICONS[name];
    return {
      headerShown: false,
      title: t(`terms.tab.${name}`),
      tabBarIcon: ({ color, focused }) => (
        <Icon aria-hidden color={color} size={22} strokeWidth={focused ? 2.4 : 1.8} />
      ),
      tabBarInactiveTintColor: palettes[theme.dark ? 'dark' : 'light'].soft,
      tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
      // Without a home bar beneath it, the standard height clips the labels.
      tabBarStyle: { minHeight: 58 },
    };
  },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Inbox: {
      if: asMember(isReviewer),
      screen: deferred(async () => (await import('./inbox/InboxScreen')).InboxScreen),
      linking: 'inbox',
    },
    Dashboard: {
      if: asMember(oversees),
      screen: deferred(async () => (await import('./dashboard/DashboardScreen')).DashboardScreen),
      linking: 'dashboard',
    },
    Settings: {
      screen: deferred(async () => (await import('./settings/SettingsScreen')).SettingsScreen),
      linking: 'settings',
    },
  },
});
