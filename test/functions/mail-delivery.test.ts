import './isolated-project';

import { randomUUID } from 'node:crypto';

import { createFields } from '@/dev/client/drafts';
import { seen } from '@/dev/client/requests';
import { DAY_MS, HOUR_MS } from '@/domain/days';
import { paths } from '@/domain/paths';
import type { SubmittedRequest } from '@/domain/requests/request';
import { deliverMail, outbox } from '@/functions/src/mail/outbox';
import { createSmtpSender } from '@/functions/src/mail/smtp-sender';
import { doc, readExisting } from '@/functions/src/store';

import { startSmtpServer, type TestSmtpServer } from '../support/smtp-server';
import {
  clearOutbox,
  createInProcessAdmin,
  createInProcessUser,
  type InProcessUser,
  listQueuedMailIds,
} from './in-process-server';

let server: TestSmtpServer;
let admin: InProcessUser;
let employee: InProcessUser;

beforeAll(async () => {
  admin = await createInProcessAdmin();
  employee = createInProcessUser();
  const { code } = await admin.run('createInvite', { roles: ['employee'] });
  await employee.run('joinOrganization', { code, displayName: 'Dana Ito' });
});

beforeEach(async () => {
  server = await startSmtpServer();
});

afterEach(() => server.stop());

/** Submits and approves an advance. Returns it with the id of the queued "Approved" mail. */
async function approveNewRequest(
  title = 'Trade fair',
): Promise<{ request: SubmittedRequest; mailId: string }> {
  const requestId = randomUUID();
  const ref = doc(paths.requests<SubmittedRequest>(admin.orgId), requestId);
  await employee.run('submit', { requestId, fields: createFields({ type: 'advance', title }) });
  await clearOutbox();
  await admin.run('approve', { ...seen(await readExisting(ref)), comment: '' });
  const [mailId] = await listQueuedMailIds();
  if (!mailId) throw new Error(`Approving request ${requestId} queued no mail`);
  return { request: await readExisting(ref), mailId };
}

/** Runs the handler of the `sendQueuedMail` trigger with the real SMTP sender. */
function deliverEvent(mailId: string, now = Date.now()): Promise<void> {
  const sender = createSmtpSender(() => server.settings);
  return deliverMail(mailId, sender, now);
}

test('an approval succeeds while the SMTP server is stopped', async () => {
  await server.stop();
  const { request } = await approveNewRequest();
  expect(request.status).toBe('approved');
});

test('an event that failed during an outage sends one mail when redelivered twice', async () => {
  await server.stop();
  const { mailId } = await approveNewRequest();
  await expect(deliverEvent(mailId)).rejects.toThrow('ECONNREFUSED');

  await server.restart();
  await deliverEvent(mailId);
  await deliverEvent(mailId);
  expect(server.received).toMatchObject([{ recipients: [employee.email] }]);
});

test('a duplicate event sends nothing while another delivery holds the lease', async () => {
  const { mailId } = await approveNewRequest();
  await doc(outbox, mailId).update('leasedAt', new Date());
  await expect(deliverEvent(mailId)).rejects.toThrow('leased');
  expect(server.received).toEqual([]);
});

test('an event is delivered once the lease of a terminated delivery has expired', async () => {
  const { mailId } = await approveNewRequest();
  await doc(outbox, mailId).update('leasedAt', new Date());
  await deliverEvent(mailId, Date.now() + HOUR_MS);
  expect(server.received).toHaveLength(1);
});

test('mail queued a day ago is discarded', async () => {
  const { mailId } = await approveNewRequest();
  await deliverEvent(mailId, Date.now() + DAY_MS);
  expect(server.received).toEqual([]);
  expect(await listQueuedMailIds()).toEqual([]);
});

test.each([
  ['Taxi\r\nBcc: other@acme.test', 'Taxi Bcc: other@acme.test'],
  ['Café "A" <b>₹</b>', 'Café "A" <b>₹</b>'],
  ['=?UTF-8?Q?Paid?=', '=\u2060?UTF-8?Q?Paid?='],
])('the title %j arrives as text in the subject', async (title, expected) => {
  const { request, mailId } = await approveNewRequest(title);
  await deliverEvent(mailId);
  expect(server.received).toMatchObject([
    {
      recipients: [employee.email],
      message: { subject: `Approved: ${expected} (${request.reference})` },
    },
  ]);
});
