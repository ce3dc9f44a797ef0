import type { Contact } from './invitee';
import { parseRoster } from './parse-roster';
import { planImport, type PlannedRow } from './plan-import';

const OMAR = { email: 'omar@acme.test', name: 'Omar Diaz' };
const OMAR_MEMBER: Contact = { ...OMAR, status: 'member', memberId: 'omar', isReviewer: true };
const DANA_ROW = 'dana@acme.test,,,omar@acme.test';

function planLines(lines: string[], contacts: Contact[] = []): PlannedRow[] {
  return planImport(parseRoster(lines.join('\n')).rows, contacts);
}

function listOutcomes(lines: string[], contacts?: Contact[]): string[] {
  const plan = planLines(lines, contacts);
  return plan.map((row) => (row.outcome === 'problem' ? row.problem.reason : row.outcome));
}

test('invites an unknown address', () => {
  expect(listOutcomes([OMAR.email])).toEqual(['invite']);
});

test('renews an expired invite', () => {
  expect(listOutcomes([OMAR.email], [{ ...OMAR, status: 'expired' }])).toEqual(['renew']);
});

test.each<Contact>([OMAR_MEMBER, { ...OMAR, status: 'invited' }, { ...OMAR, status: 'inactive' }])(
  'leaves a contact with status $status unchanged',
  (contact) => {
    expect(listOutcomes([OMAR.email], [contact])).toEqual(['unchanged']);
  },
);

test('references a manager who is a member by id', () => {
  expect(planLines([DANA_ROW], [OMAR_MEMBER])).toMatchObject([
    { invitee: { managerId: 'omar', managerEmail: null } },
  ]);
});

test('references a manager in a later row by email', () => {
  const [dana] = planLines([DANA_ROW, OMAR.email]);
  expect(dana).toMatchObject({ invitee: { managerId: null, managerEmail: OMAR.email } });
});

test('adds the approver role to a manager who has no reviewing role', () => {
  const [omar] = planLines([OMAR.email, DANA_ROW]);
  expect(omar).toMatchObject({ invitee: { roles: ['employee', 'approver'] } });
});

test('imports only the first of two identical rows', () => {
  expect(listOutcomes([OMAR.email, OMAR.email])).toEqual(['invite', 'rowRepeated']);
});

test('imports neither of two conflicting rows', () => {
  const outcomes = listOutcomes([OMAR.email, `${OMAR.email},,admin`]);
  expect(outcomes).toEqual(['rowConflicting', 'rowConflicting']);
});

test('rejects an unknown manager', () => {
  expect(listOutcomes([DANA_ROW])).toEqual(['rowManagerUnknown']);
});

test('rejects an inactive manager', () => {
  const outcomes = listOutcomes([DANA_ROW], [{ ...OMAR, status: 'inactive' }]);
  expect(outcomes).toEqual(['managerInactive']);
});

test('rejects a row that is its own manager', () => {
  expect(listOutcomes([`${OMAR.email},,,${OMAR.email}`])).toEqual(['managerIsSelf']);
});

test('rejects only the rows inside a manager cycle', () => {
  const lines = [DANA_ROW, `${OMAR.email},,,dana@acme.test`, 'lee@acme.test,,,dana@acme.test'];
  expect(listOutcomes(lines)).toEqual(['rowManagerCycle', 'rowManagerCycle', 'invite']);
});
