import { getPathFromState } from '@react-navigation/native';
import { Platform } from 'react-native';

/** Keeps a request's link in the address bar during sign-in, so that a reload does not lose it. */
export const getAddressBarPath: typeof getPathFromState = (state, config) => {
  const path = getPathFromState(state, config);
  const isLinkPending =
    Platform.OS === 'web' && path === '/sign-in' && location.pathname.startsWith('/requests/');
  return isLinkPending ? location.pathname : path;
};
