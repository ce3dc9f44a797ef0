import { create } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/accounts/preferences';

/** Mirrors the `theme` preference for the root component, which must not import Firestore. */
export const useThemePreference = create<Pick<Preferences, 'theme'>>(() => ({
  theme: DEFAULT_PREFERENCES.theme,
}));
