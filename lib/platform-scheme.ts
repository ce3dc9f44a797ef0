import { Appearance } from 'react-native';

import type { Scheme } from '@/constants/palette';

/** Makes the platform's own pickers, keyboard and menus follow the chosen theme. */
export function setPlatformScheme(mode: Scheme | 'system'): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
}
