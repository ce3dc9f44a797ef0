import type { Transaction } from 'firebase-admin/firestore';

import { paths } from '@/domain/paths';
import type { MemberSource } from '@/domain/requests/routing-members';

import { holdersOf } from '../organization/directory';
import { readMany } from '../store';

/** Reads in `tx`, so a concurrent change to a member cannot invalidate the routing. */
export function createMemberSource(orgId: string, tx: Transaction): MemberSource {
  return {
    readByIds: (ids) => readMany(paths.members(orgId), ids, tx),
    readByRole: (role, limit) => holdersOf(orgId, role, limit, tx),
  };
}
