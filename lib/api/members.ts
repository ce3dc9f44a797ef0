import { onlineManager } from '@tanstack/react-query';
import { getCountFromServer } from 'firebase/firestore';

import { idSchema } from '@/domain/ids';
import type { Member, Role } from '@/domain/organization/member';
import { keyWordOf } from '@/domain/organization/member-search';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { SubmittedRequest } from '@/domain/requests/request';
import { matchesSearch } from '@/domain/text';

import { useMember } from '../stores/session';
import {
  type ListSpec,
  type Live,
  type LivePage,
  buildQuery,
  useFilteredPage,
  useLiveDocument,
  useLiveList,
  useLivePage,
} from './live';
import { useFirestore } from './refs';

export const MEMBER_FILTERS = ['active', 'noManager', 'inactive'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

type Conditions = NonNullable<ListSpec<Member>['where']>;

const CONDITIONS: Record<MemberFilter, Conditions> = {
  active: [['active', '==', true]],
  noManager: [
    ['active', '==', true],
    ['managerId', '==', null],
  ],
  inactive: [['active', '==', false]],
};

/** Lists members by name. A non-blank `search` overrides `filter`. */
export function useMemberPage(filter: MemberFilter, search: string): LivePage<Member> {
  const word = keyWordOf(search);
  const page = useLivePage({
    path: paths.members(useMember().orgId),
    where: word ? [['searchTerms', 'array-contains', word]] : CONDITIONS[filter],
    orderBy: ['sortName', 'asc'],
  });
  // Firestore matches only one word, so the other words are matched on the client.
  return useFilteredPage(page, (member) => matchesSearch(member, search));
}

/** Null when there is no such member, or no `id`. */
export function useMemberById(id: string | null): Live<Member | null> {
  const validId = idSchema.safeParse(id).data ?? null;
  const live = useLiveDocument(paths.members(useMember().orgId), validId);
  return validId === null ? { ...live, data: null } : live;
}

/** Up to 30 members, which is all that one Firestore query can name. */
export function useMembersById(ids: string[]): Live<Member[]> {
  const path = paths.members(useMember().orgId);
  const live = useLiveList<Member>(
    ids.length > 0 ? { path, where: [['id', 'in', [...ids].sort()]] } : null,
  );
  return ids.length > 0 ? live : { ...live, data: [] };
}

/** Selects up to `limit` active members who have `role`. */
export function createRoleHoldersSpec(orgId: string, role: Role, limit: number): ListSpec<Member> {
  const where: Conditions = [['roles', 'array-contains', role], ...CONDITIONS.active];
  return { path: paths.members(orgId), where, limit };
}

/**
 * Reads just enough members to tell whether there is a second active one, one with a manager, or
 * one in finance. Starts no listener if `name` is null.
 */
export function useMemberSample(name: 'active' | 'withManager' | 'finance' | null): Live<Member[]> {
  const { orgId } = useMember();
  const path = paths.members(orgId);
  const specs = {
    active: { path, where: CONDITIONS.active, limit: 2 },
    withManager: { path, where: [['managerId', '!=', null]], limit: 1 },
    finance: createRoleHoldersSpec(orgId, 'finance', 1),
  } satisfies Record<string, ListSpec<Member>>;
  return useLiveList(name && specs[name], { saved: true });
}

/** Returns a function that counts the pending requests with `id` in `currentApproverIds`. */
export function useApprovalCounter({ orgId, id }: Member): () => Promise<number> {
  const firestore = useFirestore();
  return async () => {
    if (!onlineManager.isOnline()) refuse('offline');
    const pendingQuery = buildQuery(firestore, {
      path: paths.requests<SubmittedRequest>(orgId),
      where: [
        ['status', '==', 'pending'],
        ['currentApproverIds', 'array-contains', id],
      ],
    });
    const snapshot = await getCountFromServer(pendingQuery).catch(() => refuse('unreachable'));
    return snapshot.data().count;
  };
}
