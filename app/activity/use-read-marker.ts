import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Instant } from '@/domain/days';
import { usePreferences, useSavePreferences } from '@/lib/api/preferences';

/**
 * Advances `activityReadAt` to `newestAt` while the screen is focused. Returns its value from when
 * the tab was selected, so that entries stay highlighted while the user opens them one by one.
 */
export function useReadMarker(newestAt: Instant): Instant | null {
  const { activityReadAt, isLoaded } = usePreferences();
  const savePreferences = useSavePreferences();
  const { key } = useRoute();
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const isFocused = useIsFocused();

  const [initialReadAt, setInitialReadAt] = useState<Instant | null>(null);
  if (isTabSelected && isLoaded && initialReadAt === null) setInitialReadAt(activityReadAt);
  if (!isTabSelected && initialReadAt !== null) setInitialReadAt(null);

  // `activityReadAt` is not a dependency, so a rejected and rolled-back write does not loop.
  const markAsRead = useEffectEvent((at: Instant) => {
    if (at > activityReadAt) savePreferences({ activityReadAt: at });
  });
  useEffect(() => {
    if (isFocused && isLoaded) markAsRead(newestAt);
  }, [isFocused, isLoaded, newestAt]);

  return initialReadAt;
}
