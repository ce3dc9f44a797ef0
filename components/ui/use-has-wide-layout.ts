import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '@/constants/layout';

import { usePaneWidth } from './Pane';

/** A screen whose shorter side is below this many points is a phone's. */
const MIN_TABLET_SIZE = 600;

/** Returns false on a phone in both orientations, so that rotating it keeps the same content. */
export function useHasWideLayout(layout: 'splitView' | 'aside'): boolean {
  const isPhone = useSyncExternalStore(subscribeToDimensions, isPhoneScreen);
  return usePaneWidth() >= breakpoints[layout] && !isPhone;
}

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isPhoneScreen(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) < MIN_TABLET_SIZE;
}
