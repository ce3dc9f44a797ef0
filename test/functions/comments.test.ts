import { randomUUID } from 'node:crypto';

import { saveDraft } from '@/dev/client/drafts';
import { approve, reread, submit } from '@/dev/client/requests';
import { paths } from '@/domain/paths';
import { type Company, createCompany } from '@/test/support/company';

let company: Company;

beforeAll(async () => {
  company = await createCompany();
});

test.each(['employee', 'manager', 'finance', 'admin'] as const)(
  'a comment by the %s is appended to the log',
  async (role) => {
    const { id: requestId } = await submit(company.employee, { type: 'advance' });

    await company[role].run('addComment', { requestId, comment: '  Which trip?  ' });

    expect(await company.employee.list(paths.logEvents(company.orgId, requestId))).toContainEqual(
      expect.objectContaining({
        sequence: 2,
        action: 'commented',
        actorId: company[role].id,
        comment: 'Which trip?',
      }),
    );
  },
);

test('a comment does not make an approval of the same revision stale', async () => {
  const request = await submit(company.employee, { type: 'advance' });
  await company.employee.run('addComment', { requestId: request.id, comment: 'For the fair' });

  expect((await approve(company.manager, request)).status).toBe('approved');
});

test('a repeated operation id appends one comment', async () => {
  const request = await submit(company.employee, { type: 'advance' });
  const input = { requestId: request.id, comment: 'Which trip?' };
  const envelope = { operationId: randomUUID() };

  await company.manager.run('addComment', input, envelope);
  await company.manager.run('addComment', input, envelope);

  expect((await reread(company.employee, request)).eventCount).toBe(2);
});

test('concurrent comments get distinct sequence numbers', async () => {
  const { orgId, employee, manager, finance } = company;
  const { id: requestId } = await submit(employee, { type: 'advance' });

  await Promise.all(
    [employee, manager, finance].map((person) =>
      person.run('addComment', { requestId, comment: person.name }),
    ),
  );

  const events = await employee.list(paths.logEvents(orgId, requestId));
  expect(events.map(({ sequence }) => sequence).sort()).toEqual([1, 2, 3, 4]);
});

test.each([
  ['commentMissing', ' \n '],
  ['textTooLong', 'x'.repeat(1001)],
])('an invalid comment is refused with %s', async (expectedReason, comment) => {
  const { id: requestId } = await submit(company.employee, { type: 'advance' });

  await expect(company.manager.run('addComment', { requestId, comment })).rejects.toThrow(
    expectedReason,
  );
});

test('a member who may not read the request cannot comment', async () => {
  const { id: requestId } = await submit(company.employee, { type: 'advance' });
  const colleague = await company.hire('Lee Mora', { roles: ['approver'] });

  await expect(colleague.run('addComment', { requestId, comment: 'Hello' })).rejects.toThrow(
    'notFound',
  );
});

test('a draft takes no comments', async () => {
  const { id: requestId } = await saveDraft(company.employee);

  await expect(company.employee.run('addComment', { requestId, comment: 'Hello' })).rejects.toThrow(
    'notFound',
  );
});
