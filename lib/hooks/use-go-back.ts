import { StackActions, useNavigation } from '@react-navigation/native';

/** For a `Screen`'s `onBack`. Leads to Home when nothing lies behind, as after following a link. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Tabs'));
  };
}
