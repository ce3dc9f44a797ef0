import { useLayoutEffect } from 'react';

import { usePreferences } from '@/lib/api/preferences';
import { useDraftSync } from '@/lib/drafts/use-draft-sync';
import { useMembershipSync } from '@/lib/session/use-membership-sync';
import { useThemePreference } from '@/lib/stores/theme';

/** Runs the Firestore listeners that belong to no screen. */
export function BackgroundSync(): null {
  const { theme } = usePreferences();
  useMembershipSync();
  useDraftSync();

  useLayoutEffect(() => useThemePreference.setState({ theme }), [theme]);

  return null;
}
