import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@/contexts/theme';

/**
 * Styles the keyboard focus indicator on the web; iOS and Android draw their own. `:where` has no
 * specificity, so a component's `outlineOffset` or `outlineWidth` overrides these rules.
 */
export function FocusRing(): ReactElement | null {
  const color = usePalette().tones.gold.ink;
  if (Platform.OS !== 'web') return null;
  return (
    <style>{`
      :where(:focus-visible) { outline: 2px solid ${color}; outline-offset: 2px; }
      :where([tabindex="-1"]:focus-visible) { outline: none; }
    `}</style>
  );
}
