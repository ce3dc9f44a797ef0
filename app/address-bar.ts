import { getPathFromState } from '@react-navigation/native';
import { Platform } from 'react-native';

let isLinkPending = Platform.OS === 'web' && location.pathname !== '/';

/** Keeps the opened link in the address bar during sign-in, so that a reload does not lose it. */
export const getAddressBarPath: typeof getPathFromState = (state, config) => {
  const path = getPathFromState(state, config);
  if (path !== '/sign-in') isLinkPending = false;
  return isLinkPending ? location.pathname + location.search : path;
};
