import type { Person } from '@/dev/client/person';
import { approve, requestChanges, reread, resubmit, seen, submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { type Company, createAdmin, createCompany } from '@/test/support/company';

const REASON = 'Omar was on the trip';

let company: Company;
let newApprover: Person;
let request: SubmittedRequest;

beforeAll(async () => {
  company = await createCompany({ twoStages: true });
  newApprover = await company.hire('Lee Mora', { roles: ['approver'] });
});

beforeEach(async () => {
  request = await submit(company.employee, { type: 'advance' });
});

async function reassignRequest({
  actor = company.admin,
  approver = newApprover,
  comment = REASON,
} = {}): Promise<SubmittedRequest> {
  await actor.run('reassignRequest', { ...seen(request), approverId: approver.id, comment });
  return reread(actor, request);
}

test('the chosen member replaces the approvers of the current stage', async () => {
  expect(await reassignRequest()).toMatchObject({
    stageIndex: 0,
    currentApproverIds: [newApprover.id],
  });
});

test('the log records the admin, the new approver and the reason', async () => {
  await reassignRequest();

  expect(await company.employee.list(paths.logEvents(company.orgId, request.id))).toContainEqual(
    expect.objectContaining({
      action: 'reassigned',
      actorId: company.admin.id,
      approverNames: ['Lee Mora'],
      comment: REASON,
    }),
  );
});

test('the previous approver can no longer approve', async () => {
  await expect(approve(company.manager, await reassignRequest())).rejects.toThrow('notAllowed');
});

test('a later stage keeps its approvers', async () => {
  const approved = await approve(newApprover, await reassignRequest());

  expect(approved.currentApproverIds).toEqual([company.finance.id]);
});

test('a resubmission returns to the new approver', async () => {
  const returned = await requestChanges(newApprover, await reassignRequest());

  expect((await resubmit(company.employee, returned)).currentApproverIds).toEqual([newApprover.id]);
});

test.each(['employee', 'manager', 'finance'] as const)('the %s cannot reassign', async (role) => {
  await expect(reassignRequest({ actor: company[role] })).rejects.toThrow('notAllowed');
});

test('a reason is required', async () => {
  await expect(reassignRequest({ comment: ' ' })).rejects.toThrow('commentMissing');
});

test('a stale revision is refused', async () => {
  await approve(company.manager, request);

  await expect(reassignRequest()).rejects.toThrow('alreadyUpdated');
});

test('the submitter cannot be chosen, even with a reviewing role', async () => {
  request = await submit(newApprover, { type: 'advance' });

  await expect(reassignRequest()).rejects.toThrow('approverIneligible');
});

test('a member without a reviewing role cannot be chosen', async () => {
  const approver = await company.hire('Jo Berg');

  await expect(reassignRequest({ approver })).rejects.toThrow('approverIneligible');
});

test('a member of another organization cannot be chosen', async () => {
  const approver = await createAdmin();

  await expect(reassignRequest({ approver })).rejects.toThrow('approverIneligible');
});
