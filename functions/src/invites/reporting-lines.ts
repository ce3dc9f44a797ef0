import type { Transaction } from 'firebase-admin/firestore';

import type { Invite } from '@/domain/invites/invite';
import type { AdminChange } from '@/domain/organization/admin-log';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';

import { makeReviewers, readManagerChain } from '../organization/members';
import { doc, find, readMany } from '../store';
import { queryInvites } from './queries';

/** The manager links to create when an imported invite is redeemed. */
export interface ReportingLines {
  manager: Member | null;
  /** Members who joined earlier, with an invite that named this one as their manager's. */
  reports: Member[];
  /** Invites, used or not, whose `managerEmail` is this invite's `email`. */
  dependentInvites: Invite[];
}

/** Omits a link that would create a cycle or overwrite an existing `managerId`. */
export async function findReportingLines(
  { orgId, email, managerId }: Invite,
  uid: string,
  tx: Transaction,
): Promise<ReportingLines> {
  const chain = await readManagerChain(orgId, managerId, tx);
  const canLinkManager = chain[0]?.active && !chain.some(({ id }) => id === uid);
  const ancestors = canLinkManager ? chain : [];

  const dependentInvites = email
    ? await find(queryInvites(orgId).where('managerEmail', '==', email), tx)
    : [];
  const joinedIds = dependentInvites.flatMap(({ usedBy }) => usedBy ?? []);
  const joinedMembers = await readMany(paths.members(orgId), joinedIds, tx);
  const reports = joinedMembers
    .filter((member) => member.leftAt === null && member.managerId === null)
    .filter((member) => !ancestors.some(({ id }) => id === member.id));
  return { manager: ancestors[0] ?? null, reports, dependentInvites };
}

/** `member` must already be saved in `tx`, with its own `managerId`. */
export function saveReportingLines(
  member: Member,
  { manager, reports, dependentInvites }: ReportingLines,
  tx: Transaction,
): AdminChange[] {
  const managerId = member.id;
  for (const { code } of dependentInvites) {
    tx.update(doc(paths.invites(), code), { managerId, managerEmail: null });
  }
  for (const { id } of reports) tx.update(doc(paths.members(member.orgId), id), { managerId });

  return [
    ...(manager ? [createManagerChange(member, manager), ...makeReviewers([manager], tx)] : []),
    ...reports.map((report) => createManagerChange(report, member)),
    ...(reports.length > 0 ? makeReviewers([member], tx) : []),
  ];
}

function createManagerChange(report: Member, manager: Member): AdminChange {
  return { kind: 'managerChanged', name: report.displayName, managerName: manager.displayName };
}
