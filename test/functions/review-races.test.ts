import { membersStage, saveWorkflows } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import { approve, reject, reread, seen, submit, withdraw } from '@/dev/client/requests';
import { type Company, createCompany } from '@/test/support/company';

import {
  ADVANCE,
  countOutcomes,
  expectAuditToPass,
  listLoggedActions,
  warmUpWorkers,
} from './race-support';

let company: Company;
afterEach(() => expectAuditToPass(company.orgId));

describe('20 concurrent reviewers', () => {
  const reviewers: Person[] = [];
  beforeAll(async () => {
    company = await createCompany();
    while (reviewers.length < 20) {
      reviewers.push(await company.hire('Rae Voss', { roles: ['approver'] }));
    }
    // Both stages have the same reviewers, so a wrongly accepted call would approve the second.
    const stages = [membersStage('Panel', reviewers), membersStage('Board', reviewers)];
    await saveWorkflows(company.admin, stages);
    await warmUpWorkers(company.admin);
  });

  test('who all approve complete one stage', async () => {
    const request = await submit(company.employee, ADVANCE);

    const calls = reviewers.map((reviewer) => approve(reviewer, request));

    expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 19 });
    expect(await listLoggedActions(company.orgId, request.id)).toEqual(['submitted', 'approved']);
  });

  test('who disagree log one decision', async () => {
    const request = await submit(company.employee, ADVANCE);

    const calls = reviewers.map((reviewer, index) =>
      index % 2 === 0 ? approve(reviewer, request) : reject(reviewer, request),
    );

    expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 19 });
    expect(await listLoggedActions(company.orgId, request.id)).toHaveLength(2);
  });
});

describe('with one manager', () => {
  beforeAll(async () => {
    company = await createCompany();
    await warmUpWorkers(company.admin);
  });

  function submitAdvances(count: number) {
    return Promise.all(Array.from({ length: count }, () => submit(company.employee, ADVANCE)));
  }

  test('concurrent approvals of different requests all succeed', async () => {
    const requests = await submitAdvances(10);

    const calls = requests.map((request) => approve(company.manager, request));

    expect(await countOutcomes(calls)).toEqual({ accepted: 10 });
  });

  test('of a concurrent approval and withdrawal, one succeeds', async () => {
    const { orgId, employee, manager } = company;
    const request = await submit(employee, ADVANCE);

    const calls = [approve(manager, request), withdraw(employee, request)];

    expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 1 });
    const { status } = await reread(employee, request);
    expect(await listLoggedActions(orgId, request.id)).toEqual(['submitted', status]);
  });

  test('of a concurrent approval and reassignment, one succeeds', async () => {
    const { admin, employee, manager, finance } = company;
    const request = await submit(employee, ADVANCE);
    const reassignment = { ...seen(request), approverId: finance.id, comment: 'Omar is ill' };

    const calls = [approve(manager, request), admin.run('reassignRequest', reassignment)];

    expect(await countOutcomes(calls)).toEqual({ accepted: 1, alreadyUpdated: 1 });
  });

  test('concurrent comments do not invalidate an approval', async () => {
    const { orgId, employee, manager, finance } = company;
    const request = await submit(employee, ADVANCE);
    const comment = { requestId: request.id, comment: 'Needed by Friday' };

    const calls = [
      employee.run('addComment', comment),
      finance.run('addComment', comment),
      approve(manager, request),
    ];

    expect(await countOutcomes(calls)).toEqual({ accepted: 3 });
    expect(await listLoggedActions(orgId, request.id)).toHaveLength(4);
  });

  test('of concurrent reminders, one is sent', async () => {
    const { admin, employee, finance } = company;
    const { id: requestId } = await submit(employee, ADVANCE);

    const calls = [admin, employee, finance].map((actor) =>
      actor.run('sendReminder', { requestId }),
    );

    expect(await countOutcomes(calls)).toEqual({ accepted: 1, reminderThrottled: 2 });
  });

  test('two concurrent bulk approvals approve each request once', async () => {
    const input = { requests: (await submitAdvances(5)).map(seen) };

    const results = await Promise.all([
      company.manager.run('approveMany', input),
      company.manager.run('approveMany', input),
    ]);

    const failures = results.flatMap((result) => result.failures);
    const actual = failures.map(({ requestId, problems }) => `${requestId} ${problems[0]?.reason}`);
    const expected = input.requests.map(({ requestId }) => `${requestId} alreadyUpdated`);
    expect(actual.sort()).toEqual(expected.sort());
  });
});
