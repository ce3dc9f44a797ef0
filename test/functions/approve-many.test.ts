import { randomUUID } from 'node:crypto';

import { managerStage, membersStage, saveWorkflows } from '@/dev/client/organization';
import { reread, seen, submit, withdraw } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { MAX_BULK_SIZE } from '@/domain/requests/commands';
import { submitAdvances } from '@/test/fixtures/advances';
import { type Company, createCompany } from '@/test/support/company';
import { mailTo, waitForMail } from '@/test/support/mail';

let company: Company;

beforeEach(async () => {
  company = await createCompany();
});

test('each of 20 requests gets its own approval event', async () => {
  const { orgId, employee, manager } = company;
  const requests = await submitAdvances(employee, 20);

  const { failures } = await manager.run('approveMany', { requests: requests.map(seen) });

  expect(failures).toEqual([]);
  for (const { id } of requests) {
    const events = await employee.list(paths.logEvents(orgId, id));
    expect(events.map(({ action }) => action).sort()).toEqual(['approved', 'submitted']);
  }
});

test('a changed request fails without affecting the others', async () => {
  const { employee, manager } = company;
  const changed = await submit(employee, { type: 'advance' });
  const unchanged = await submit(employee, { type: 'advance' });
  await withdraw(employee, changed);

  const { failures } = await manager.run('approveMany', {
    requests: [changed, unchanged].map(seen),
  });

  expect(failures).toMatchObject([
    { requestId: changed.id, problems: [{ reason: 'alreadyUpdated' }] },
  ]);
  expect((await reread(employee, unchanged)).status).toBe('approved');
});

test('a reviewer cannot include their own request', async () => {
  const request = await submit(company.manager, { type: 'advance' });

  const { failures } = await company.manager.run('approveMany', { requests: [seen(request)] });

  expect(failures).toMatchObject([{ requestId: request.id, problems: [{ reason: 'notAllowed' }] }]);
});

test('a submitter gets one mail for all of their requests', async () => {
  const { employee, manager } = company;
  const requests = await submitAdvances(employee, 3);

  await manager.run('approveMany', { requests: requests.map(seen) });

  const { text } = await waitForMail(employee.email);
  for (const { reference } of requests) expect(text).toContain(reference);
  expect(await mailTo(employee.email)).toHaveLength(1);
});

test('more than MAX_BULK_SIZE requests are refused', async () => {
  const request = await submit(company.employee, { type: 'advance' });
  const requests = Array.from({ length: MAX_BULK_SIZE + 1 }, () => seen(request));

  await expect(company.manager.run('approveMany', { requests })).rejects.toThrow('tooManyRequests');
});

describe('with the same approver at two stages', () => {
  beforeEach(() =>
    saveWorkflows(company.admin, [managerStage(), membersStage('Budget', [company.manager])]),
  );

  test('a repeated operation id succeeds and approves one stage', async () => {
    const request = await submit(company.employee, { type: 'advance' });
    const input = { requests: [seen(request)] };
    const envelope = { operationId: randomUUID() };
    await company.manager.run('approveMany', input, envelope);

    expect(await company.manager.run('approveMany', input, envelope)).toEqual({ failures: [] });
    expect(await reread(company.employee, request)).toMatchObject({
      status: 'pending',
      stageIndex: 1,
    });
  });

  test('a request that is listed twice is approved at one stage', async () => {
    const request = await submit(company.employee, { type: 'advance' });

    await company.manager.run('approveMany', { requests: [seen(request), seen(request)] });

    expect(await reread(company.employee, request)).toMatchObject({
      status: 'pending',
      stageIndex: 1,
    });
  });
});
