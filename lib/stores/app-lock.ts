import AsyncStorage from '@react-native-async-storage/async-storage';
import { authenticateAsync } from 'expo-local-authentication';
import { t } from 'i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface LockSetting {
  /** The users who enabled the lock on this device. Undefined until the store is hydrated. */
  userIds?: string[];
  /** True if the stored setting was unreadable. The lock then applies until it is set again. */
  isUnknown?: boolean;
}

export const useLockSetting = create<LockSetting>()(
  persist((): LockSetting => ({}), {
    name: 'app-lock',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (saved) => ({ userIds: [], ...(saved as LockSetting | undefined) }),
    onRehydrateStorage: () => (_setting, error) => {
      if (error) useLockSetting.setState({ userIds: [], isUnknown: true });
    },
  }),
);

/** Returns undefined until the store is hydrated. */
export function isLockEnabled(
  { userIds, isUnknown }: LockSetting,
  uid: string,
): boolean | undefined {
  return isUnknown || userIds?.includes(uid);
}

export function setLockEnabled(uid: string, isEnabled: boolean): void {
  const otherIds = useLockSetting.getState().userIds?.filter((id) => id !== uid) ?? [];
  useLockSetting.setState({ userIds: isEnabled ? [...otherIds, uid] : otherIds, isUnknown: false });
}

/** Shows the biometric prompt, which falls back to the device passcode. Returns true on success. */
export async function authenticateOwner(): Promise<boolean> {
  return (await authenticateAsync({ promptMessage: t('accounts.lock.prompt') })).success;
}
