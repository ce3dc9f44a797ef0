import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Instant } from '@/domain/days';

interface ResetProgress {
  email: string;
  /** When the latest code was sent, or null if no reset is in progress. */
  sentAt: Instant | null;
}

/** Persisted while `sentAt` is set, because the OS may terminate the app while the user reads mail. */
export const useResetProgress = create<ResetProgress>()(
  persist((): ResetProgress => ({ email: '', sentAt: null }), {
    name: 'reset',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: (progress) => (progress.sentAt ? progress : {}),
  }),
);

export function recordCodeSent(email: string): void {
  useResetProgress.setState({ email, sentAt: Date.now() });
}
