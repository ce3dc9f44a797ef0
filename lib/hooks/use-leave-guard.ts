import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { confirmDiscard } from '../stores/confirm';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before a screen with unsaved edits is left, or its browser tab closed or reloaded. If `onBack`
 * is set, the system's back button and back gesture call it instead of leaving the screen.
 */
export function useLeaveGuard(hasUnsavedEdits: boolean, onBack?: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedEdits || onBack !== undefined, async ({ data: { action } }) => {
    if (onBack && BACK_ACTION_TYPES.includes(action.type)) onBack();
    else if (!hasUnsavedEdits || (await confirmDiscard())) navigation.dispatch(action);
  });

  useEffect(() => {
    if (!hasUnsavedEdits || Platform.OS !== 'web') return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [hasUnsavedEdits]);
}
