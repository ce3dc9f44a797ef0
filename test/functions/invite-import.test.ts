import { hire } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import type { Invitee } from '@/domain/invites/invitee';
import type { Member } from '@/domain/organization/member';
import { paths } from '@/domain/paths';

import { adminDb } from '../support/admin';
import { createAdmin, createPerson, newEmail } from '../support/company';
import { readInviteCode } from '../support/mailed-codes';
import { waitUntil } from '../support/wait-until';

let admin: Person;

beforeEach(async () => {
  admin = await createAdmin();
});

function createInvitee(overrides?: Partial<Invitee>): Invitee {
  const manager = { managerId: null, managerEmail: null };
  return { email: newEmail(), name: 'Dana Ito', roles: ['employee'], ...manager, ...overrides };
}

async function importInvitees(...invitees: Invitee[]): Promise<void> {
  await admin.run('importInvites', { invitees });
}

/** Redeems the code mailed to `email`, with an account that has a different address. */
async function redeemMailedCode({ email, name }: Invitee): Promise<Person> {
  const [person, code] = await Promise.all([createPerson(name), readInviteCode(email)]);
  await person.run('joinOrganization', { code, displayName: name });
  return person;
}

function readMember({ id }: Person): Promise<Member> {
  return admin.read(paths.members(admin.orgId), id);
}

async function listCodes(): Promise<string[]> {
  const { docs } = await adminDb.collection('invites').where('orgId', '==', admin.orgId).get();
  return docs.map(({ id }) => id);
}

test('the mailed code grants the roles of its row', async () => {
  const invitee = createInvitee({ roles: ['finance'] });
  await importInvitees(invitee);
  expect((await readMember(await redeemMailedCode(invitee))).roles).toEqual(['finance']);
});

test('importing the same 3 rows twice creates 3 invites', async () => {
  const invitees = [createInvitee(), createInvitee(), createInvitee()];
  await importInvitees(...invitees);
  const expectedCodes = await listCodes();
  await importInvitees(...invitees);

  expect(expectedCodes).toHaveLength(3);
  expect(await listCodes()).toEqual(expectedCodes);
});

test('importing again replaces an expired invite and mails the new code', async () => {
  const invitee = createInvitee();
  await importInvitees(invitee);
  const expiredCode = await readInviteCode(invitee.email);
  await adminDb.doc(`invites/${expiredCode}`).update({ expiresAt: new Date(0) });
  await importInvitees(invitee);

  const codes = await listCodes();
  expect(codes).not.toContain(expiredCode);
  await waitUntil(async () => expect([await readInviteCode(invitee.email)]).toEqual(codes));
});

test('the address of a member gets no invite', async () => {
  await importInvitees(createInvitee({ email: admin.email }));
  expect(await listCodes()).toEqual([]);
});

test('managerId links the redeemer to an existing member', async () => {
  const invitee = createInvitee({ managerId: admin.id });
  await importInvitees(invitee);
  expect((await readMember(await redeemMailedCode(invitee))).managerId).toBe(admin.id);
});

test.each([
  ['Director', 'Manager', 'Employee'],
  ['Director', 'Employee', 'Manager'],
  ['Manager', 'Director', 'Employee'],
  ['Manager', 'Employee', 'Director'],
  ['Employee', 'Director', 'Manager'],
  ['Employee', 'Manager', 'Director'],
] as const)('managers are linked in the join order %s, %s, %s', async (...joinOrder) => {
  const director = createInvitee({ name: 'Director' });
  const manager = createInvitee({ name: 'Manager', managerEmail: director.email });
  const employee = createInvitee({ name: 'Employee', managerEmail: manager.email });
  const inviteeByName = { Director: director, Manager: manager, Employee: employee };
  await importInvitees(director, manager, employee);
  for (const name of joinOrder) await redeemMailedCode(inviteeByName[name]);

  const members = await admin.list(paths.members(admin.orgId));
  const links = members.map(({ displayName, managerId }) => [
    displayName,
    members.find(({ id }) => id === managerId)?.displayName,
  ]);
  expect(Object.fromEntries(links)).toEqual({ Employee: 'Manager', Manager: 'Director' });
});

describe('after a report has joined before their manager', () => {
  let managerInvitee: Invitee;
  let accountWithSameEmail: Person;
  let report: Person;

  beforeEach(async () => {
    accountWithSameEmail = await createPerson();
    managerInvitee = createInvitee({ email: accountWithSameEmail.email });
    const reportInvitee = createInvitee({ managerEmail: managerInvitee.email });
    await importInvitees(managerInvitee, reportInvitee);
    report = await redeemMailedCode(reportInvitee);
  });

  test('the manager becomes an approver on joining', async () => {
    const manager = await redeemMailedCode(managerInvitee);
    expect((await readMember(manager)).roles).toEqual(['employee', 'approver']);
  });

  test('an account with the manager’s address but another code is not linked', async () => {
    await hire(admin, accountWithSameEmail);
    expect((await readMember(report)).managerId).toBeNull();
  });

  test('a manager set by an admin is not overwritten', async () => {
    await admin.run('setManager', { memberId: report.id, managerId: admin.id });
    await redeemMailedCode(managerInvitee);
    expect((await readMember(report)).managerId).toBe(admin.id);
  });
});

test('a manager who joined between the preview and the import is linked', async () => {
  const managerInvitee = createInvitee();
  await importInvitees(managerInvitee);
  const manager = await redeemMailedCode(managerInvitee);
  const reportInvitee = createInvitee({ managerEmail: managerInvitee.email });
  await importInvitees(reportInvitee);
  expect((await readMember(await redeemMailedCode(reportInvitee))).managerId).toBe(manager.id);
});

test('two rows that name each other as manager do not create a cycle', async () => {
  const firstEmail = newEmail();
  const second = createInvitee({ managerEmail: firstEmail });
  const first = createInvitee({ email: firstEmail, managerEmail: second.email });
  await importInvitees(first, second);
  await redeemMailedCode(first);
  await redeemMailedCode(second);

  const members = await admin.list(paths.members(admin.orgId));
  expect(members.filter(({ managerId }) => managerId !== null)).toHaveLength(1);
});
