import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { splitIntoBatches } from '@/domain/batches';
import type { Invite } from '@/domain/invites/invite';
import { IMPORT_BATCH_SIZE, type Invitee } from '@/domain/invites/invitee';
import { paths } from '@/domain/paths';

import { useMember } from '../stores/session';
import { useCommand } from './commands';
import { type ListSpec, type LivePage, useLivePage } from './live';

/** Lists unused invites, newest first. A non-empty `search` is a prefix filter on `email`. */
export function useInvitePage(search: string): LivePage<Invite> {
  const prefix = search.trim().toLowerCase();
  const where: ListSpec<Invite>['where'] = [
    ['orgId', '==', useMember().orgId],
    ['usedBy', '==', null],
  ];
  if (prefix) where.push(['email', '>=', prefix], ['email', '<', `${prefix}\uF8FF`]);
  return useLivePage({
    path: paths.invites(),
    where,
    orderBy: prefix ? ['email', 'asc'] : ['createdAt', 'desc'],
  });
}

export interface InviteImport {
  /** After a failure, resumes at the failed batch. */
  startImport(): void;
  busy: boolean;
  sentCount: number;
  error: Error | null;
}

export function useInviteImport(invitees: Invitee[], onDone: () => void): InviteImport {
  const { run } = useCommand('importInvites');
  const [sentCount, setSentCount] = useState(0);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      for (const batch of splitIntoBatches(invitees.slice(sentCount), IMPORT_BATCH_SIZE)) {
        await run({ invitees: batch });
        setSentCount((count) => count + batch.length);
      }
    },
  });
  return {
    startImport: () => mutate(undefined, { onSuccess: onDone }),
    busy: isPending,
    sentCount,
    error,
  };
}
