import { useLayoutEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/contexts/services';

import { phaseOf, useSession } from '../stores/session';
import { openDrafts } from './open-drafts';

export function useDraftSync(): void {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const uid = useSession(({ user }) => user?.uid);
  const orgId = useSession((session) => phaseOf(session) === 'member' && session.orgId);

  // A layout effect, so that one person's drafts are gone before anything is drawn for the next.
  useLayoutEffect(() => {
    if (!uid || !orgId) return;
    const session = new AbortController();
    openDrafts(services, { uid, orgId }, session.signal).catch(showBoundary);
    return () => session.abort();
  }, [services, uid, orgId, showBoundary]);
}
