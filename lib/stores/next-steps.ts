import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Mark = 'workflowsSeen' | 'hidden';

/** What an admin did with Home's next steps on this device, by organization. */
export const useNextStepMarks = create<Record<string, Partial<Record<Mark, boolean>>>>()(
  persist(() => ({}), { name: 'next-steps', storage: createJSONStorage(() => AsyncStorage) }),
);

export function markNextSteps(orgId: string, mark: Mark): void {
  useNextStepMarks.setState((marks) => ({ [orgId]: { ...marks[orgId], [mark]: true } }));
}
