import { sameItems } from '../ids';
import { inRoleOrder, isReviewer } from '../organization/member';
import type { Problem } from '../problems';
import { type Contact, type Invitee, needsInvite } from './invitee';
import type { RosterRow } from './roster-row';

/** The effect that importing `row` will have. */
export type PlannedRow = { row: RosterRow } & (
  | { outcome: 'invite' | 'renew'; invitee: Invitee; manager: Contact | null }
  | { outcome: 'unchanged'; contact: Exclude<Contact, { status: 'expired' }> }
  | { outcome: 'problem'; problem: Problem }
);

type ManagerByEmail = Map<string, string | null>;

/** `contacts` is the result of `lookUpInvitees` for `listEmails(rows)`. */
export function planImport(rows: RosterRow[], contacts: Contact[]): PlannedRow[] {
  const contactByEmail = new Map(contacts.map((contact) => [contact.email, contact]));
  const rowsByEmail = groupByEmail(rows);
  const newRows = rows.filter((row) => !row.problem && needsInvite(contactByEmail.get(row.email)));
  const managerByEmail = new Map(newRows.map((row) => [row.email, row.managerEmail]));
  const managerEmails = new Set(managerByEmail.values());

  function findManager({ managerEmail: email }: RosterRow): Contact | null {
    if (!email) return null;
    const contact = contactByEmail.get(email);
    if (contact) return contact;
    const managerRow = rowsByEmail.get(email)?.[0];
    return managerRow ? { email, name: managerRow.name, status: 'invited' } : null;
  }

  return rows.map((row): PlannedRow => {
    const rowProblem = row.problem ?? findDuplicateProblem(row, rowsByEmail.get(row.email) ?? []);
    if (rowProblem) return { row, outcome: 'problem', problem: rowProblem };

    const contact = contactByEmail.get(row.email);
    if (!needsInvite(contact)) return { row, outcome: 'unchanged', contact };

    const manager = findManager(row);
    const problem = findManagerProblem(row, manager, managerByEmail);
    if (problem) return { row, outcome: 'problem', problem };

    const invitee = createInvitee(row, manager, managerEmails.has(row.email));
    return { row, outcome: contact ? 'renew' : 'invite', invitee, manager };
  });
}

/** Sorted by `email`, so that the server can look up each batch with one range query. */
export function listInvitees(plan: PlannedRow[]): Invitee[] {
  return plan
    .flatMap((row) => ('invitee' in row ? row.invitee : []))
    .sort((left, right) => (left.email < right.email ? -1 : 1));
}

function groupByEmail(rows: RosterRow[]): Map<string, RosterRow[]> {
  const groups = new Map<string, RosterRow[]>();
  for (const row of rows) groups.set(row.email, [...(groups.get(row.email) ?? []), row]);
  return groups;
}

/** Of identical rows the first is imported. Conflicting rows are ambiguous, so none is. */
function findDuplicateProblem(row: RosterRow, sameEmailRows: RosterRow[]): Problem | null {
  const conflictingRow = sameEmailRows.find(
    ({ roles, managerEmail }) => managerEmail !== row.managerEmail || !sameItems(roles, row.roles),
  );
  if (conflictingRow) return { reason: 'rowConflicting', values: { row: conflictingRow.number } };
  const [firstRow = row] = sameEmailRows;
  return firstRow === row ? null : { reason: 'rowRepeated', values: { row: firstRow.number } };
}

function findManagerProblem(
  { email, managerEmail }: RosterRow,
  manager: Contact | null,
  managerByEmail: ManagerByEmail,
): Problem | null {
  if (!managerEmail) return null;
  if (managerEmail === email) return { reason: 'managerIsSelf' };
  if (!manager) return { reason: 'rowManagerUnknown', values: { text: managerEmail } };
  if (manager.status === 'inactive') return { reason: 'managerInactive' };
  return isInCycle(email, managerByEmail) ? { reason: 'rowManagerCycle' } : null;
}

function isInCycle(email: string, managerByEmail: ManagerByEmail): boolean {
  const ancestors = new Set<string>();
  let current = managerByEmail.get(email);
  while (current && !ancestors.has(current)) {
    ancestors.add(current);
    current = managerByEmail.get(current);
  }
  return ancestors.has(email);
}

/** References a manager who is a member by id, so that the link matches the preview. */
function createInvitee(
  { email, name, roles }: RosterRow,
  manager: Contact | null,
  hasReports: boolean,
): Invitee {
  const needsApproverRole = hasReports && !isReviewer({ active: true, roles });
  return {
    email,
    name,
    roles: needsApproverRole ? inRoleOrder([...roles, 'approver']) : roles,
    ...(manager?.status === 'member'
      ? { managerId: manager.memberId, managerEmail: null }
      : { managerId: null, managerEmail: manager?.email ?? null }),
  };
}
