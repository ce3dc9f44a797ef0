import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Tone } from '@/constants/palette';

export interface Toast {
  message: string;
  tone: Tone;
}

const GOOD_NEWS_MS = 3500;
const OTHER_NEWS_MS = 7000;

export const useToast = create<{ current: Toast | null }>(() => ({ current: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a passing message in place of any earlier one. */
export function toast(message: string, tone: Tone = 'green'): void {
  clearTimeout(timer);
  timer = setTimeout(
    () => useToast.setState({ current: null }),
    tone === 'green' ? GOOD_NEWS_MS : OTHER_NEWS_MS,
  );
  useToast.setState({ current: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
}
