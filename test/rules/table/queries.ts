import { type Firestore, getCountFromServer, getDocsFromServer } from 'firebase/firestore';

import { paths } from '@/domain/paths';
import { STATUSES, type SubmittedRequest } from '@/domain/requests/request';
import { memberBucket, ORGANIZATION_BUCKET } from '@/domain/totals';
import { useActivityPage, useUnreadBadge } from '@/lib/api/activity';
import { useAdminLog } from '@/lib/api/admin-log';
import { useInbox, useReviewedRequests } from '@/lib/api/inbox';
import { useInvitePage } from '@/lib/api/invites';
import { buildQuery, type ListSpec, useLiveList } from '@/lib/api/live';
import { useLogEvents } from '@/lib/api/log-events';
import {
  createRoleHoldersSpec,
  useMemberPage,
  useMemberSample,
  useMembersById,
} from '@/lib/api/members';
import { useMyOpenAdvances } from '@/lib/api/my-advances';
import { useMyRequests } from '@/lib/api/request-lists';
import { usePeriodSummary, useTotals } from '@/lib/api/totals';
import { fetchLastCategory } from '@/lib/drafts/last-category';
import { fetchFileCopies, ownAttachments } from '@/lib/drafts/own-attachments';

import { FINANCE_AND_ADMIN, MEMBERS, REQUEST_READERS } from '../support/actors';
import { FINANCE_QUERY_ROWS, LONGEST_PERIOD } from './finance-queries';
import type { QueryRow } from './row';

const OWNER = ['owner'] as const;
const OWNER_FINANCE_AND_ADMIN = ['owner', ...FINANCE_AND_ADMIN] as const;

function countRequests(
  firestore: Firestore,
  orgId: string,
  where: ListSpec<SubmittedRequest>['where'],
): Promise<unknown> {
  const path = paths.requests<SubmittedRequest>(orgId);
  return getCountFromServer(buildQuery(firestore, { path, where }));
}

/** Rows by module under lib/, then by description. */
export const QUERY_ROWS: Record<string, Record<string, QueryRow>> = {
  ...FINANCE_QUERY_ROWS,
  'api/activity.ts': {
    entries: { allowed: OWNER, useQuery: useActivityPage },
    'unread entries': { allowed: OWNER, useQuery: useUnreadBadge },
  },
  'api/admin-log.ts': { entries: { allowed: FINANCE_AND_ADMIN, useQuery: useAdminLog } },
  'api/inbox.ts': {
    "an approver's Inbox": { allowed: ['currentApprover'], useQuery: useInbox },
    "a delegate's Inbox": { allowed: ['delegate'], useQuery: useInbox },
    reviewed: { allowed: ['pastApprover'], useQuery: useReviewedRequests },
  },
  'api/invites.ts': {
    unused: { allowed: ['admin'], useQuery: () => useInvitePage('') },
    search: { allowed: ['admin'], useQuery: () => useInvitePage('dana') },
  },
  'api/log-events.ts': {
    timeline: { allowed: REQUEST_READERS, useQuery: ({ pending }) => useLogEvents(pending) },
  },
  'api/members.ts': {
    active: { allowed: MEMBERS, useQuery: () => useMemberPage('active', '') },
    inactive: { allowed: MEMBERS, useQuery: () => useMemberPage('inactive', '') },
    'without a manager': { allowed: MEMBERS, useQuery: () => useMemberPage('noManager', '') },
    search: { allowed: MEMBERS, useQuery: () => useMemberPage('active', 'dana') },
    'by id': { allowed: MEMBERS, useQuery: ({ admin }) => useMembersById([admin.id]) },
    'by role': { allowed: MEMBERS, useQuery: () => useMemberSample('finance') },
    'any with a manager': { allowed: MEMBERS, useQuery: () => useMemberSample('withManager') },
    'any colleague': { allowed: MEMBERS, useQuery: () => useMemberSample('active') },
    "count of a member's pending reviews": {
      allowed: FINANCE_AND_ADMIN,
      runQuery: (firestore, { orgId, currentApprover }) =>
        countRequests(firestore, orgId, [
          ['status', '==', 'pending'],
          ['currentApproverIds', 'array-contains', currentApprover.id],
        ]),
    },
  },
  'api/my-advances.ts': { open: { allowed: OWNER, useQuery: useMyOpenAdvances } },
  'api/request-lists.ts': {
    own: { allowed: OWNER, useQuery: () => useMyRequests() },
    'own drafts': { allowed: OWNER, useQuery: () => useMyRequests('draft') },
    'own paid': { allowed: OWNER_FINANCE_AND_ADMIN, useQuery: () => useMyRequests('paid') },
  },
  'api/reviewers.ts': {
    'members by role, as in api/members.ts': {
      allowed: MEMBERS,
      useQuery: ({ orgId }) => useLiveList(createRoleHoldersSpec(orgId, 'admin', 1)),
    },
  },
  'api/totals.ts': {
    organization: { allowed: FINANCE_AND_ADMIN, useQuery: () => useTotals(ORGANIZATION_BUCKET) },
    months: { allowed: FINANCE_AND_ADMIN, useQuery: () => usePeriodSummary(LONGEST_PERIOD) },
    member: {
      allowed: OWNER_FINANCE_AND_ADMIN,
      useQuery: ({ owner }) => useTotals(memberBucket(owner.id)),
    },
  },
  'drafts/last-category.ts': {
    'by merchant': {
      allowed: OWNER,
      runQuery: (firestore, { orgId, owner }) =>
        fetchLastCategory(firestore, { orgId, uid: owner.id }, 'Harbor Cabs'),
    },
  },
  'drafts/own-attachments.ts': {
    'files to copy': {
      allowed: OWNER,
      runQuery: (firestore, { orgId, owner, paid }) =>
        fetchFileCopies(firestore, { orgId, uid: owner.id }, paid.id),
    },
  },
  'drafts/use-draft-files.ts': {
    'own attachments': {
      allowed: OWNER,
      runQuery(firestore, { orgId, owner, changesRequested }) {
        const spec = ownAttachments({ orgId, uid: owner.id }, changesRequested.id);
        return getDocsFromServer(buildQuery(firestore, spec));
      },
    },
  },
  'not sent by the app': {
    "all members' drafts": {
      allowed: [],
      runQuery: (firestore, { orgId }) =>
        countRequests(firestore, orgId, [['status', '==', 'draft']]),
    },
    'every status, including draft': {
      allowed: [],
      runQuery: (firestore, { orgId }) =>
        countRequests(firestore, orgId, [['status', 'in', STATUSES]]),
    },
  },
};
