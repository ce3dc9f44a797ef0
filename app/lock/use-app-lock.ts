import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { type Instant, MINUTE_MS } from '@/domain/days';
import { authenticateOwner, isLockEnabled, useLockSetting } from '@/lib/stores/app-lock';
import { useSession } from '@/lib/stores/session';

// On Android the camera and the file picker move the app to the background.
const BACKGROUND_TIMEOUT_MS = MINUTE_MS;

interface AppLockState {
  isLocked: boolean;
  /** True while locked, in the app switcher, and until the lock setting is hydrated. */
  isContentHidden: boolean;
  requestUnlock(): void;
}

export function useAppLock(): AppLockState {
  const user = useSession((session) => session.user);
  const isEnabled = useLockSetting((setting) => (user ? isLockEnabled(setting, user.uid) : false));
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [isForeground, setIsForeground] = useState(true);

  // Signing in and enabling the lock each authenticate the user, so neither triggers the lock.
  if (user !== undefined && isEnabled === false && !isAuthenticated) setIsAuthenticated(true);

  useEffect(() => {
    let backgroundedAt: Instant | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      setIsForeground(state === 'active');
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state !== 'active' || backgroundedAt === null) return;
      // The absolute value also locks if the device clock was set back.
      if (Math.abs(Date.now() - backgroundedAt) > BACKGROUND_TIMEOUT_MS) setIsAuthenticated(false);
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, []);

  function requestUnlock(): void {
    void authenticateOwner().then((isOwner) => {
      if (isOwner) setIsAuthenticated(true);
    });
  }

  const isLocked = isEnabled === true && !isAuthenticated;
  const onLock = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (isLocked) onLock();
  }, [isLocked]);

  const isContentHidden = isLocked || isEnabled === undefined || (isEnabled && !isForeground);
  return { isLocked, isContentHidden, requestUnlock };
}
