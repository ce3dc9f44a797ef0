import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard } from '../stores/confirm';

/** Asks before a screen with unsaved edits is left, or its browser tab closed or reloaded. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();

  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
