import { type Auth, signOut } from 'firebase/auth';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/contexts/services';
import { paths } from '@/domain/paths';

import { listenToDocument } from '../api/listen';
import { docAt, useFirestore } from '../api/refs';
import { useSession } from '../stores/session';
import { useHasNoAccess } from './use-session-sync';

/** Keeps the session's `orgId`, `member` and `organization` in sync with Firestore. */
export function useMembershipSync(): void {
  const { auth } = useServices();
  const firestore = useFirestore();
  const { showBoundary: onError } = useErrorBoundary();
  const uid = useSession(({ user }) => user?.uid);
  const orgId = useSession((session) => session.orgId);
  const hasNoAccess = useHasNoAccess();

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
      onData: (member) => {
        // The rules deny a user their own member document only if their sign-in was revoked.
        if (!member && auth.currentUser?.uid === uid) void signOut(auth);
        else useSession.setState({ member });
      },
    });
  }, [auth, firestore, uid, orgId, onError]);

  useEffect(() => {
    if (!uid || !orgId || hasNoAccess) return;
    return listenToDocument(docAt(firestore, paths.organizations(), orgId), {
      onError,
      onData: (organization) => useSession.setState({ organization }),
    });
  }, [firestore, uid, orgId, hasNoAccess, onError]);
}

/** Firebase would notice a password reset only when the token next expires, up to an hour on. */
async function signOutIfEnded(auth: Auth, signInsValidFrom: number): Promise<void> {
  // If no token can be had, either the network is down or Firebase is signing them out itself.
  const token = await auth.currentUser?.getIdTokenResult().catch(() => null);
  if (token && Date.parse(token.authTime) < signInsValidFrom * 1000) await signOut(auth);
}
