import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On unmount, refocuses the element that was focused before the first render. react-native-web's
 * `Modal` records that element after mounting, when an `autoFocus` field has already replaced it.
 */
export function useRestoreFocus(): void {
  const [previousElement] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));

  useEffect(() => {
    return () => {
      if (previousElement && previousElement instanceof HTMLElement) previousElement.focus();
    };
  }, [previousElement]);
}
