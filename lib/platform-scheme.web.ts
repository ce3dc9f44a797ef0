import type { Scheme } from '@/constants/palette';

/** Makes the browser's own pickers and scroll bars follow the chosen theme. */
export function setPlatformScheme(mode: Scheme | 'system'): void {
  document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
}
