import { setDoc } from 'firebase/firestore';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/accounts/preferences';
import { paths } from '@/domain/paths';

import { errorText } from '../i18n/problem-text';
import { useMember, useSession } from '../stores/session';
import { toast } from '../stores/toast';
import { type Live, useLiveDocument } from './live';
import { docAt, useFirestore } from './refs';

function useStoredPreferences(): Live<Partial<Preferences> | null> {
  const uid = useSession(({ user }) => user?.uid ?? null);
  return useLiveDocument(paths.preferences(), uid, { saved: true });
}

/** Returns `DEFAULT_PREFERENCES` until `isLoaded`. */
export function usePreferences(): Preferences & { isLoaded: boolean } {
  const { data } = useStoredPreferences();
  return { ...DEFAULT_PREFERENCES, ...data, isLoaded: data !== undefined };
}

/** The write is optimistic. If the server rejects it, it is rolled back and a toast is shown. */
export function useSavePreferences(): (changes: Partial<Preferences>) => void {
  const ref = docAt(useFirestore(), paths.preferences(), useMember().id);
  const { data, isCurrent } = useStoredPreferences();
  return (changes) => {
    // After an offline start Firestore's cache is empty, so a partial write would hide other fields.
    const fields = isCurrent ? changes : { ...data, ...changes };
    setDoc(ref, fields, { merge: true }).catch((error) => toast(errorText(error), 'red'));
  };
}
