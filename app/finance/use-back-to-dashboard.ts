import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';

/**
 * Returns a finance screen's `onBack`. Directly above the tabs it selects the Dashboard, because
 * after a reload or a link the tab underneath is Home.
 */
export function useBackToDashboard(): () => void {
  const navigation = useNavigation();
  const stackIndex = useNavigationState((state) => state.index);
  return () => {
    if (stackIndex > 1) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Dashboard', merge: true }));
  };
}
