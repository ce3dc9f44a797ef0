export const THEMES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  theme: (typeof THEMES)[number];
}

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system' };
