import { useQueryClient } from '@tanstack/react-query';
import { type Auth, onAuthStateChanged, signOut } from 'firebase/auth';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/contexts/services';
import { paths } from '@/domain/paths';

import { listenToDocument } from '../api/listen';
import { docAt } from '../api/refs';
import { tagCrashReports } from '../crash-reports/crash-reports';
import { phaseOf, useSession } from '../stores/session';
import { forgetFetched, keepListsSaved } from './saved-lists';

/** Keeps the session true to the server: the login, then its account, membership and organization. */
export function useSessionSync(): void {
  const { auth, firestore } = useServices();
  const queryClient = useQueryClient();
  const { showBoundary: onError } = useErrorBoundary();
  const uid = useSession(({ user }) => user?.uid);
  const orgId = useSession((session) => session.orgId);
  const shutOut = useSession((session) =>
    ['signedOut', 'noOrganization', 'deactivated'].includes(phaseOf(session)),
  );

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
    if (!uid) return;
    return listenToDocument(docAt(firestore, paths.users(), uid), {
      onError,
      onData: (account) => {
        if (account?.signInsValidFrom) void signOutIfEnded(auth, account.signInsValidFrom);
        const { user, orgId: before } = useSession.getState();
        const after = account?.orgId ?? null;
        if (after !== before) useSession.setState({ user, orgId: after }, true);
      },
    });
  }, [auth, firestore, uid, onError]);

  useEffect(() => {
    if (!uid || !orgId) return;
    return listenToDocument(docAt(firestore, paths.members(orgId), uid), {
      onError,
      onData: (member) => useSession.setState({ member }),
    });
  }, [firestore, uid, orgId, onError]);

  useEffect(() => {
    if (!uid || !orgId || shutOut) return;
    return listenToDocument(docAt(firestore, paths.organizations(), orgId), {
      onError,
      onData: (organization) => useSession.setState({ organization }),
    });
  }, [firestore, uid, orgId, shutOut, onError]);

  useEffect(() => {
    if (shutOut) void forgetFetched(queryClient);
    else if (uid) return keepListsSaved(queryClient, uid);
  }, [queryClient, uid, shutOut]);

  useEffect(() => tagCrashReports({ userId: uid ?? null, orgId: orgId ?? null }), [uid, orgId]);
}

/** Firebase would notice a password reset only when the token next expires, up to an hour on. */
async function signOutIfEnded(auth: Auth, signInsValidFrom: number): Promise<void> {
  // If no token can be had, either the network is down or Firebase is signing them out itself.
  const token = await auth.currentUser?.getIdTokenResult().catch(() => null);
  if (token && Date.parse(token.authTime) < signInsValidFrom * 1000) await signOut(auth);
}
