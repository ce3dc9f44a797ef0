import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { useServices } from '@/contexts/services';

import { tagCrashReports } from '../crash-reports/crash-reports';
import { phaseOf, useSession } from '../stores/session';
import { forgetFetched, keepListsSaved } from './saved-lists';

/** Returns true once the user is known to have no active membership. */
export function useHasNoAccess(): boolean {
  return useSession((session) =>
    ['signedOut', 'noOrganization', 'deactivated'].includes(phaseOf(session)),
  );
}

/** Keeps the session's `user` in sync with Firebase Auth, and persists that user's query cache. */
export function useSessionSync(): void {
  const { auth } = useServices();
  const queryClient = useQueryClient();
  const uid = useSession(({ user }) => user?.uid);
  const orgId = useSession((session) => session.orgId);
  const hasNoAccess = useHasNoAccess();

  useEffect(() => {
    const restored = useSession.persist.rehydrate();
    return onAuthStateChanged(auth, async (login) => {
      await restored;
      if (login && login.uid === useSession.getState().user?.uid) return;
      if (useSession.getState().user) void forgetFetched(queryClient);
      useSession.setState({ user: login && { uid: login.uid, email: login.email ?? '' } }, true);
    });
  }, [auth, queryClient]);

  useEffect(() => {
    if (hasNoAccess) void forgetFetched(queryClient);
    else if (uid) return keepListsSaved(queryClient, uid);
  }, [queryClient, uid, hasNoAccess]);

  useEffect(() => tagCrashReports({ userId: uid ?? null, orgId: orgId ?? null }), [uid, orgId]);
}
