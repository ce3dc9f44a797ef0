import { randomUUID } from 'node:crypto';

import { GrpcStatus } from 'firebase-admin/firestore';

import { createFields, saveDraft, today, upload } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { approve, reread, seen, submit } from '@/dev/client/requests';
import { addDays } from '@/domain/days';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { adminDb } from '@/test/support/admin';
import { type Company, createAdmin, createCompany } from '@/test/support/company';
import { createSmallReceipt } from '@/test/support/small-receipt';
// Imported after test/support/admin, which configures the Admin SDK for the emulators.
import { runOptimisticTransaction } from '@/functions/src/requests/commit';

import { ADVANCE, expectAuditToPass } from './race-support';

let company: Company;
beforeAll(async () => {
  company = await createCompany();
});

describe('after an approval, the server checks', () => {
  const envelope = { operationId: randomUUID() };
  let staleRequest: SubmittedRequest;
  beforeAll(async () => {
    staleRequest = await submit(company.employee, ADVANCE);
    await company.manager.run('approve', seen(staleRequest), envelope);
  });

  test('read access before the operationId', async () => {
    const colleague = await company.hire('Cleo Park');
    await expect(colleague.run('approve', seen(staleRequest), envelope)).rejects.toThrow(
      'notFound',
    );
  });

  test('that a repeated operationId comes from the same actor', async () => {
    const call = company.finance.run('approve', seen(staleRequest), envelope);
    await expect(call).rejects.toThrow('invalidInput');
  });

  test('the revision before the permission to review', async () => {
    await expect(approve(company.finance, staleRequest)).rejects.toThrow('alreadyUpdated');
  });
});

describe('a delegate cannot approve', () => {
  let manager: Person;
  let request: SubmittedRequest;
  beforeEach(async () => {
    manager = await company.hire('Mo Reyes', { roles: ['approver'] });
    const absence = { delegateId: company.finance.id, until: addDays(today(), 7) };
    await manager.run('setAbsence', { memberId: manager.id, absence });
    request = await submit(await company.hire('Eli Stone', { manager }), ADVANCE);
    expect(request.inboxIds).toContain(company.finance.id);
  });

  test('immediately after the absence is cleared', async () => {
    await manager.run('setAbsence', { memberId: manager.id, absence: null });
    await expect(approve(company.finance, request)).rejects.toThrow('notAllowed');
  });

  test('after absence.endsAt', async () => {
    const managerRef = adminDb.collection(paths.members(company.orgId)).doc(manager.id);
    await managerRef.update({ 'absence.endsAt': Date.now() });
    await expect(approve(company.finance, request)).rejects.toThrow('notAllowed');
  });
});

test('a submit without an eligible approver is refused, and keeps the draft', async () => {
  const admin = await createAdmin();
  const draft = await saveDraft(admin, ADVANCE);

  const call = admin.run('submit', { requestId: draft.id, fields: createFields(ADVANCE) });

  await expect(call).rejects.toThrow('noApprover');
  expect(await reread(admin, draft)).toEqual(draft);
});

test("a submit cannot use another request's attachment", async () => {
  const { employee } = company;
  const otherDraft = await saveDraft(employee);
  const receipt = await upload(employee, otherDraft.id, await createSmallReceipt());
  const fields = createFields({ attachmentIds: [receipt.id] });

  const call = employee.run('submit', { requestId: randomUUID(), fields });

  await expect(call).rejects.toThrow('uploadsUnfinished');
});

test('a deleted draft cannot be submitted', async () => {
  const { id: requestId } = await saveDraft(company.employee);
  await company.employee.run('deleteDraft', { requestId });

  const call = company.employee.run('submit', { requestId, fields: createFields(ADVANCE) });

  await expect(call).rejects.toThrow('draftDeleted');
});

test('a submitted request cannot be deleted', async () => {
  const request = await submit(company.employee, ADVANCE);

  const call = company.employee.run('deleteDraft', { requestId: request.id });

  await expect(call).rejects.toThrow('alreadyUpdated');
  expect(await reread(company.employee, request)).toEqual(request);
});

test('text that ends in a lone surrogate is stored and can be read', async () => {
  const id = randomUUID();
  const truncatedText = 'Team lunch 🍜'.slice(0, -1);
  const fields = createFields({ ...ADVANCE, title: truncatedText, description: truncatedText });

  await company.employee.run('submit', { requestId: id, fields });

  expect((await reread(company.employee, { id })).title).toMatch(/^Team lunch/);
  await expectAuditToPass(company.orgId);
});

test('a missing-index error is rethrown, not retried as a write conflict', async () => {
  const error = Object.assign(new Error('9 FAILED_PRECONDITION: The query requires an index.'), {
    code: GrpcStatus.FAILED_PRECONDITION,
  });

  await expect(runOptimisticTransaction(() => Promise.reject(error))).rejects.toBe(error);
});
