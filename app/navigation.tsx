import {
  createStaticNavigation,
  getFocusedRouteNameFromRoute,
  type NavigationState,
  StackActions,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { holds, oversees } from '@/domain/organization/member';

import { asMember, inPhase } from './access';
import { adminScreens } from './admin/screens';
import { authScreens } from './auth/screens';
import { editorScreens } from './editor/screens';
import { financeScreens } from './finance/screens';
import { inviteScreens } from './invites/screens';
import { requestScreens } from './requests/screens';
import { SideBarLayout } from './tabs/SideBarLayout';
import { Tabs } from './tabs/Tabs';

const SETTINGS_ROUTES = ['DeleteAccount', ...Object.keys({ ...adminScreens, ...inviteScreens })];

/** Returns the tab that the stack's screens open from, also when a link opened them directly. */
function getActiveTab({ routes: [tabsRoute, firstPushedRoute] }: NavigationState): string {
  if (firstPushedRoute && SETTINGS_ROUTES.includes(firstPushedRoute.name)) return 'Settings';
  if (firstPushedRoute && firstPushedRoute.name in financeScreens) return 'Dashboard';
  return (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home';
}

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, navigation, children }) => (
    <SideBarLayout
      activeTab={getActiveTab(state)}
      onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
    >
      {children}
      <DoubleTapGuard key={state.routes[state.index]?.key} />
    </SideBarLayout>
  ),
  // A link opened while signed out is followed once its screen exists.
  UNSTABLE_routeNamesChangeBehavior: 'lastUnhandled',
  groups: {
    Member: {
      if: inPhase('member'),
      screens: { Tabs, ...requestScreens, ...editorScreens },
    },
    Finance: { if: asMember(oversees), screens: financeScreens },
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
