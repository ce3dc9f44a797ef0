import { doc, setDoc } from 'firebase/firestore';

import type { Person } from '@/dev/client/person';
import { approve, pay, reject, requestChanges, seen, submit } from '@/dev/client/requests';
import type { Mail } from '@/dev/mailbox';
import { dayAt } from '@/domain/days';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';

import { adminDb } from '../support/admin';
import { type Company, createCompany } from '../support/company';
import { mailTo } from '../support/mail';
import { waitUntil } from '../support/wait-until';

let company: Company;
let request: SubmittedRequest;

beforeEach(async () => {
  company = await createCompany();
  request = await submit(company.employee, { type: 'advance', title: 'Trade fair' });
});

/** Returns all mail to `person`, once the outbox has none left for them. */
async function listDeliveredMail({ id, email }: Person): Promise<Mail[]> {
  await waitUntil(async () => {
    const { docs } = await adminDb.collection('outbox').get();
    expect(docs.map((snapshot) => snapshot.get('content.recipientId'))).not.toContain(id);
  });
  return mailTo(email);
}

async function listSubjects(person: Person): Promise<string[]> {
  return (await listDeliveredMail(person)).map(({ subject }) => subject).sort();
}

function formatSubject(headline: string): string {
  return `${headline}: Trade fair (${request.reference})`;
}

function disableMail({ firestore, id }: Person): Promise<void> {
  return setDoc(doc(firestore, paths.preferences(), id), { mailEnabled: false });
}

test('a submission mails the approver once, with a link to the request', async () => {
  expect(await listDeliveredMail(company.manager)).toMatchObject([
    {
      subject: formatSubject('Your turn to review'),
      text: expect.stringContaining(`${process.env.WEB_URL}/requests/${request.id}`),
    },
  ]);
});

test('the actor gets no mail', async () => {
  expect(await listSubjects(company.employee)).toEqual([]);
});

test.each([
  ['Approved', approve],
  ['Rejected', reject],
  ['Changes requested', requestChanges],
])('the decision "%s" mails the submitter once', async (headline, decideRequest) => {
  await decideRequest(company.manager, request);
  expect(await listSubjects(company.employee)).toEqual([formatSubject(headline)]);
});

test('a payout mails the submitter once', async () => {
  await pay(company.finance, await approve(company.manager, request));
  expect(await listSubjects(company.employee)).toEqual(['Approved', 'Paid'].map(formatSubject));
});

test('a comment is quoted in one mail to the submitter', async () => {
  await company.manager.run('addComment', { requestId: request.id, comment: 'Which fair?' });
  expect(await listDeliveredMail(company.employee)).toMatchObject([
    { text: expect.stringContaining('Omar Diaz wrote: Which fair?') },
  ]);
});

test('approveMany sends one mail to each submitter', async () => {
  const { manager, employee } = company;
  const colleague = await company.hire('Lee Wong', { manager });
  const requests = [request];
  for (const submitter of [employee, employee, colleague, colleague]) {
    requests.push(await submit(submitter, { type: 'advance' }));
  }
  await manager.run('approveMany', { requests: requests.map(seen) });

  expect(await listSubjects(employee)).toEqual(['Approved: 3 requests']);
  expect(await listSubjects(colleague)).toEqual(['Approved: 2 requests']);
});

test('a member who opted out gets no mail', async () => {
  await disableMail(company.employee);
  await approve(company.manager, request);
  expect(await listSubjects(company.employee)).toEqual([]);
});

test('a member who opted out still gets the activity entry', async () => {
  const { orgId, manager, employee } = company;
  await disableMail(employee);
  await approve(manager, request);
  const entries = await employee.list(paths.activity(orgId, employee.id));
  expect(entries).toMatchObject([{ kind: 'approved', requestId: request.id }]);
});

test('a deactivated submitter gets no mail', async () => {
  const { admin, manager, employee } = company;
  await admin.run('setActive', { memberId: employee.id, active: false });
  await approve(manager, request);
  expect(await listSubjects(employee)).toEqual([]);
});

test('a recipient at the daily limit gets no more mail', async () => {
  const { manager, employee } = company;
  await adminDb.doc(`mailCounts/${employee.id}-${dayAt(Date.now(), 0)}`).set({ count: 200 });
  await approve(manager, request);
  expect(await listSubjects(employee)).toEqual([]);
});
