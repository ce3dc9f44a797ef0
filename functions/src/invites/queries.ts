import type { Query } from 'firebase-admin/firestore';

import type { Invite } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';

import { collection } from '../store';

export function queryInvites(orgId: string | null): Query<Invite> {
  return collection(paths.invites()).where('orgId', '==', orgId);
}
