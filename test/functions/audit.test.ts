import { execFile } from 'node:child_process';

import { approve, pay, submit } from '@/dev/client/requests';
import { ROOT } from '@/dev/stack/local-stacks';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';
import { createCompany } from '@/test/support/company';
import { createSmallReceipt } from '@/test/support/small-receipt';

import { ADVANCE, expectAuditToPass } from './race-support';

const AUDIT_PAGE_SIZE = 100;

function runAuditCommand(orgId: string): Promise<object> {
  const options = { cwd: ROOT, env: process.env };
  return new Promise((resolve) => {
    execFile('npm', ['run', '--silent', 'audit', '--', orgId], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, lines: stdout.trim().split('\n'), stderr }),
    );
  });
}

test('the audit checks every page of requests, and exits with 0 if nothing differs', async () => {
  const { orgId, employee } = await createCompany();
  await submit(employee, ADVANCE);
  // These ids sort before any UUID, so the submitted request is on the second page.
  const batch = adminDb.batch();
  for (let index = 0; index < AUDIT_PAGE_SIZE; index += 1) {
    batch.set(adminDb.doc(`${paths.requests(orgId)}/0-${index}`), { status: 'draft' });
  }
  await batch.commit();

  expect(await runAuditCommand(orgId)).toMatchObject({
    exitCode: 0,
    lines: ['Requests checked: 1. Differences: 0.'],
  });
});

test('the audit prints each difference, and exits with 1', async () => {
  const { orgId, employee, manager, finance } = await createCompany();
  const approved = await approve(manager, await submit(employee, ADVANCE));
  const pending = await submit(employee, {}, [await createSmallReceipt()]);
  const paid = await pay(finance, await approve(manager, await submit(employee, ADVANCE)));
  const [fileId] = pending.attachmentIds;

  await adminDb.doc(`${paths.requests(orgId)}/${approved.id}`).update({ amountMinor: 900_000 });
  await adminDb.doc(`${paths.requests(orgId)}/${pending.id}`).update({ status: 'approved' });
  await adminDb.doc(`${paths.attachments(orgId, pending.id)}/${fileId}`).delete();
  await adminDb.doc(`${paths.payouts(orgId)}/${paid.id}`).update({ amountMinor: 130_000 });

  expect(await runAuditCommand(orgId)).toMatchObject({
    exitCode: 1,
    lines: expect.arrayContaining([
      `${approved.reference}: amountMinor: found 900000, expected 125000`,
      `${approved.reference}: stages passed over: found ["Manager"], expected []`,
      `${pending.reference}: status: found "approved", expected "pending"`,
      expect.stringContaining(`${pending.reference}: hash of file ${fileId}: found null`),
      `${paid.reference}: payout: found 130000, expected 125000`,
      'organization: pending total: found {"count":1,"sum":125000}, expected {"count":0,"sum":0}',
    ]),
  });
});

test('the audit exits with 2 for an unknown organization', async () => {
  expect(await runAuditCommand('no-such-id')).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('There is no organization with the id no-such-id.'),
  });
});

test('commands that commit during an audit cause no difference', async () => {
  const { orgId, employee, manager } = await createCompany();
  let isRunning = true;
  const approvals = Promise.all(
    Array.from({ length: 8 }, async () => approve(manager, await submit(employee, ADVANCE))),
  ).finally(() => (isRunning = false));

  while (isRunning) await expectAuditToPass(orgId);
  await approvals;
});
