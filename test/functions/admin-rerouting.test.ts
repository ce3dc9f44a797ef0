import { adminDb } from '@/test/support/admin';

import { randomUUID } from 'node:crypto';

import { membersStage, saveWorkflows } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import { approve, reread, submit } from '@/dev/client/requests';
import { toStored } from '@/domain/instants';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { rerouteRequests } from '@/functions/src/requests/reroute';
import { createCompany } from '@/test/support/company';
import { waitUntil } from '@/test/support/wait-until';

type MemberEvent = Parameters<typeof rerouteRequests.run>[0];

function submitAdvance(person: Person): Promise<SubmittedRequest> {
  return submit(person, { type: 'advance' });
}

/** Polls until `currentApproverIds` equals `expected`, and returns the updated request. */
function expectApprovers(reader: Person, request: SubmittedRequest, expected: Person[]) {
  return waitUntil(async () => {
    const updated = await reread(reader, request);
    expect(new Set(updated.currentApproverIds)).toEqual(new Set(expected.map(({ id }) => id)));
    return updated;
  });
}

/** Returns the trigger event of the deactivation, so that a test can redeliver it. */
async function deactivateMember(admin: Person, { id: memberId }: Person): Promise<MemberEvent> {
  const memberRef = adminDb.collection(paths.members(admin.orgId)).doc(memberId);
  const before = await memberRef.get();
  await admin.run('setActive', { memberId, active: false });
  return { id: randomUUID(), data: { before, after: await memberRef.get() } } as MemberEvent;
}

test('the admins replace an approver who loses the role, and the co-approver remains', async () => {
  const { admin, manager, employee, finance } = await createCompany();
  await saveWorkflows(admin, [membersStage('Review', [manager, finance])]);
  const request = await submitAdvance(employee);

  await admin.run('setRoles', { memberId: manager.id, roles: ['employee'] });

  await expectApprovers(employee, request, [finance, admin]);
});

test('a manager change reroutes only the requests at a manager stage', async () => {
  const { admin, manager, employee, hire } = await createCompany({ twoStages: true });
  const newManager = await hire('Lee Mora');
  const atFinanceStage = await approve(manager, await submitAdvance(employee));
  const atManagerStage = await submitAdvance(employee);

  await admin.run('setManager', { memberId: employee.id, managerId: newManager.id });

  await expectApprovers(employee, atManagerStage, [newManager]);
  expect(await reread(employee, atFinanceStage)).toEqual(atFinanceStage);
});

test('a request without an approver is routed when a reviewer is reactivated', async () => {
  const { admin, finance } = await createCompany();
  const request = await submitAdvance(admin);
  await deactivateMember(admin, finance);
  await expectApprovers(admin, request, []);

  await admin.run('setActive', { memberId: finance.id, active: true });

  await expectApprovers(admin, request, [finance]);
});

test('concurrent deliveries of a deactivation log one rerouted event', async () => {
  const { orgId, admin, manager, employee } = await createCompany();
  const request = await submitAdvance(employee);
  const event = await deactivateMember(admin, manager);

  await Promise.all([rerouteRequests.run(event), rerouteRequests.run(event)]);

  const logEvents = await employee.list(paths.logEvents(orgId, request.id));
  expect(logEvents.filter(({ action }) => action === 'rerouted')).toMatchObject([
    { actorId: null, approverNames: ['Ada Novak'] },
  ]);
});

test('a deactivation redelivered after the reactivation reroutes nothing', async () => {
  const { admin, manager, employee } = await createCompany();
  const event = await deactivateMember(admin, manager);
  await admin.run('setActive', { memberId: manager.id, active: true });
  const request = await submitAdvance(employee);

  await rerouteRequests.run(event);

  expect(await reread(employee, request)).toMatchObject({
    currentApproverIds: [manager.id],
    eventCount: 1,
  });
});

test('deactivating an approver reroutes each of 1,000 pending requests once', async () => {
  const requestCount = 1000;
  const { orgId, admin, manager, employee } = await createCompany();
  const requests = adminDb.collection(paths.requests(orgId));
  const template = await submitAdvance(employee);
  const batch = adminDb.batch();
  for (let index = 1; index < requestCount; index += 1) {
    const id = `copy-${index}`;
    batch.create(requests.doc(id), toStored({ ...template, id }));
  }
  await batch.commit();

  await deactivateMember(admin, manager);

  const assignedToAdmin = requests.where('currentApproverIds', '==', [admin.id]).count();
  await waitUntil(async () => {
    expect((await assignedToAdmin.get()).data().count).toBe(requestCount);
  }, 240_000);
  const reroutedOnce = await requests.where('eventCount', '==', 2).count().get();
  expect(reroutedOnce.data().count).toBe(requestCount);
});
