import type { Person } from '@/dev/client/person';
import { approve, reread, submit, withdraw } from '@/dev/client/requests';
import { DAY_MS } from '@/domain/days';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { adminDb } from '@/test/support/admin';
import { type Company, createCompany } from '@/test/support/company';

let company: Company;
let request: SubmittedRequest;

beforeAll(async () => {
  company = await createCompany({ twoStages: true });
});

beforeEach(async () => {
  request = await submit(company.employee, { type: 'advance' });
});

function sendReminder(sender: Person): Promise<unknown> {
  return sender.run('sendReminder', { requestId: request.id });
}

async function countReminders(recipient: Person): Promise<number> {
  const entries = await recipient.list(paths.activity(company.orgId, recipient.id));
  return entries.filter(({ kind, requestId }) => kind === 'reminded' && requestId === request.id)
    .length;
}

test.each(['employee', 'finance', 'admin'] as const)(
  'a reminder by the %s notifies the current approver',
  async (role) => {
    await sendReminder(company[role]);

    expect(await countReminders(company.manager)).toBe(1);
  },
);

test('a reminder does not notify the approver of a later stage', async () => {
  await sendReminder(company.employee);

  expect(await countReminders(company.finance)).toBe(0);
});

test('a reminder keeps the revision', async () => {
  await sendReminder(company.employee);

  expect((await reread(company.employee, request)).revision).toBe(request.revision);
});

test('a second reminder within a day is refused, whoever sends it', async () => {
  await sendReminder(company.employee);

  await expect(sendReminder(company.admin)).rejects.toThrow('reminderThrottled');
});

test('two concurrent reminders notify once', async () => {
  await Promise.allSettled([sendReminder(company.employee), sendReminder(company.admin)]);

  expect(await countReminders(company.manager)).toBe(1);
});

test('a second reminder is accepted after a day', async () => {
  await sendReminder(company.employee);
  const remindedAt = new Date(Date.now() - DAY_MS);
  await adminDb.collection(paths.requests(company.orgId)).doc(request.id).update({ remindedAt });

  await sendReminder(company.employee);

  expect(await countReminders(company.manager)).toBe(2);
});

test('the approver of the next stage can be reminded on the same day', async () => {
  await sendReminder(company.employee);
  await approve(company.manager, request);

  await sendReminder(company.employee);

  expect(await countReminders(company.finance)).toBe(1);
});

test('the approver of an earlier stage cannot send a reminder', async () => {
  await approve(company.manager, request);

  await expect(sendReminder(company.manager)).rejects.toThrow('notAllowed');
});

test('a request that is not pending takes no reminder', async () => {
  await withdraw(company.employee, request);

  await expect(sendReminder(company.employee)).rejects.toThrow('notAllowed');
});
