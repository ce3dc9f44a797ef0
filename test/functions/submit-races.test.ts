import { randomUUID } from 'node:crypto';

import { doc, setDoc } from 'firebase/firestore';

import { createFields, saveDraft } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { reread } from '@/dev/client/requests';
import { toStored } from '@/domain/instants';
import { paths } from '@/domain/paths';
import { isPermitted } from '@/test/rules/support/actors';
import { type Company, createCompany } from '@/test/support/company';
import { ACCEPTED, getOutcome } from '@/test/support/outcome';
import { waitUntil } from '@/test/support/wait-until';

import {
  ADVANCE,
  countOutcomes,
  expectAuditToPass,
  listLoggedActions,
  warmUpWorkers,
} from './race-support';

// media-access.test.ts covers a submit that is concurrent with the removal of its file.

const fields = createFields(ADVANCE);

let company: Company;
beforeAll(async () => {
  company = await createCompany();
  await warmUpWorkers(company.admin);
});
afterEach(() => expectAuditToPass(company.orgId));

function submitDraft(person: Person, requestId: string, operationId = randomUUID()): Promise<void> {
  return person.run('submit', { requestId, fields }, { operationId });
}

test('four concurrent submits with one operationId log one event, without an error', async () => {
  const { orgId, employee } = company;
  const draft = await saveDraft(employee, fields);
  const operationId = randomUUID();

  const calls = Array.from({ length: 4 }, () => submitDraft(employee, draft.id, operationId));

  expect(await countOutcomes(calls)).toEqual({ accepted: 4 });
  expect(await listLoggedActions(orgId, draft.id)).toEqual(['submitted']);
});

test('two devices that submit one unsynced draft log one event', async () => {
  const { orgId, employee } = company;
  const requestId = randomUUID();

  const calls = [submitDraft(employee, requestId), submitDraft(employee, requestId)];

  expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 1 });
  expect(await listLoggedActions(orgId, requestId)).toEqual(['submitted']);
});

test('a concurrent autosave does not change the submitted fields', async () => {
  const { orgId, employee } = company;
  const draft = await saveDraft(employee, fields);
  const edited = toStored({ ...draft, revision: 2, amountMinor: 999_999 });

  await Promise.all([
    submitDraft(employee, draft.id),
    isPermitted(setDoc(doc(employee.firestore, paths.requests(orgId), draft.id), edited)),
  ]);

  expect(await reread(employee, draft)).toMatchObject({ ...fields, status: 'pending' });
});

test('of a concurrent submit and deletion of one draft, one succeeds', async () => {
  const { orgId, employee } = company;
  const { id: requestId } = await saveDraft(employee, fields);

  const [submission, deletion] = await Promise.all([
    getOutcome(submitDraft(employee, requestId)),
    getOutcome(employee.run('deleteDraft', { requestId })),
  ]);

  expect([
    { submission: ACCEPTED, deletion: 'alreadyUpdated', actions: ['submitted'] },
    { submission: 'draftDeleted', deletion: ACCEPTED, actions: [] },
  ]).toContainEqual({ submission, deletion, actions: await listLoggedActions(orgId, requestId) });
});

test("a submit concurrent with its approver's deactivation is routed to the admins", async () => {
  const { admin, hire } = company;
  const manager = await hire('Mo Reyes', { roles: ['approver'] });
  const employee = await hire('Eli Stone', { manager });
  const id = randomUUID();

  await Promise.all([
    submitDraft(employee, id),
    admin.run('setActive', { memberId: manager.id, active: false }),
  ]);

  await waitUntil(async () => {
    expect((await reread(employee, { id })).currentApproverIds).toEqual([admin.id]);
  });
});

test("a submit concurrent with its submitter's deactivation is atomic", async () => {
  const { orgId, admin, hire } = company;
  const employee = await hire('Eli Stone');
  const requestId = randomUUID();

  const [outcome] = await Promise.all([
    getOutcome(submitDraft(employee, requestId)),
    admin.run('setActive', { memberId: employee.id, active: false }),
  ]);

  expect([
    { outcome: ACCEPTED, actions: ['submitted'] },
    { outcome: 'deactivated', actions: [] },
  ]).toContainEqual({ outcome, actions: await listLoggedActions(orgId, requestId) });
});
