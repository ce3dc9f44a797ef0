import type { Instant } from '../days';

export const THEMES = ['system', 'light', 'dark'] as const;

export interface Preferences {
  theme: (typeof THEMES)[number];
  mailEnabled: boolean;
  /** Activity entries with `at` up to this instant are read. */
  activityReadAt: Instant;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  mailEnabled: true,
  activityReadAt: 0,
};
