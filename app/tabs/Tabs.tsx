import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { hapticTap } from '@/lib/haptics';

import { asMember } from '../access';
import { deferSignedIn } from '../defer-signed-in';
import { TABS } from './tab-items';

// The default on iOS and Android. On the web it removes inactive tabs from the focus order.
if (Platform.OS === 'web') enableScreens();

export const Tabs = createBottomTabNavigator({
  screenListeners: { tabPress: hapticTap },
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: deferSignedIn((chunk) => chunk.HomeScreen), linking: '' },
    Inbox: {
      if: asMember(TABS.Inbox.isVisibleTo),
      screen: deferSignedIn((chunk) => chunk.InboxScreen),
      linking: 'inbox',
    },
    Dashboard: {
      if: asMember(TABS.Dashboard.isVisibleTo),
      screen: deferSignedIn((chunk) => chunk.DashboardScreen),
      linking: 'dashboard',
    },
    Activity: {
      screen: deferSignedIn((chunk) => chunk.ActivityScreen),
      linking: 'activity',
    },
    Settings: {
      screen: deferSignedIn((chunk) => chunk.SettingsScreen),
      linking: 'settings',
    },
  },
}).with(deferSignedIn((chunk) => chunk.TabNavigator));
