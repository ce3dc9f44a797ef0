import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { holds } from '@/domain/organization/member';

import { asMember, inPhase } from './access';
import { adminScreens } from './admin/screens';
import { authScreens } from './auth/screens';
import { editorScreens } from './editor/screens';
import { inviteScreens } from './invites/screens';
import { requestScreens } from './requests/screens';
import { settingsScreens } from './settings/screens';
import { Tabs } from './Tabs';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  // A link opened while signed out is followed once its screen exists.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  groups: {
    Member: {
      if: inPhase('member'),
      screens: { Tabs, ...requestScreens, ...editorScreens, ...settingsScreens },
    },
    Admin: {
      if: asMember((member) => holds(member, 'admin')),
      screens: { ...adminScreens, ...inviteScreens },
    },
    Entrance: { screens: authScreens },
  },
});

export const Navigation = createStaticNavigation(RootStack);

type Routes = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
