import { StackActions, useNavigation } from '@react-navigation/native';

/** Leaves the editor for the request's own screen, which may be the one that it was opened from. */
export function useShowRequest(requestId: string): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    const cameFromRequest = navigation.getState()?.routes.at(-2)?.name === 'Request';
    const leave = cameFromRequest ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(leave('Request', { requestId }));
  };
}
