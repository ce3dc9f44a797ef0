import { useLayoutEffect } from 'react';

import { usePreferences } from '@/lib/api/preferences';
import { useDraftSync } from '@/lib/drafts/use-draft-sync';
import { useMembershipSync } from '@/lib/session/use-membership-sync';
import { useThemePreference } from '@/lib/stores/theme';

import { usePreloadSheet } from './use-preload-sheet';

/** Runs the Firestore listeners and the downloads that belong to no screen. */
export function BackgroundSync(): null {
  const { theme } = usePreferences();
  useMembershipSync();
  useDraftSync();
  usePreloadSheet();

  useLayoutEffect(() => useThemePreference.setState({ theme }), [theme]);

  return null;
}
