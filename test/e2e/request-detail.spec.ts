import { today } from '@/dev/client/drafts';
import { managerStage, membersStage, saveWorkflows } from '@/dev/client/organization';
import { requestChanges, reread, resubmit, seen, submit, withdraw } from '@/dev/client/requests';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';
import {
  payWithOffset,
  recordReturn,
  submitAndApprove,
  submitAndPayAdvance,
} from '@/test/support/finance';

import { InboxPage } from './pages/inbox';
import { getRequestPath, RequestPage } from './pages/request';

test('a rejection shows its reason to the submitter', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const path = getRequestPath(await submit(employee));
  const detail = new RequestPage(await open(employee, path));

  await new RequestPage(await open(manager, path)).rejectRequest('Personal trip');

  await expect(detail.getStatus('Rejected')).toBeVisible();
  await expect(detail.page.getByText('Omar Diaz rejected this: “Personal trip”')).toBeVisible();
});

test('a withdrawn request leaves the open Inbox', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee);
  const inbox = new InboxPage(await open(manager, '/inbox'));
  await expect(inbox.getRow(request.title)).toBeVisible();
  const detail = new RequestPage(await open(employee, getRequestPath(request)));

  await detail.getButton('Withdraw').click();
  await detail.getDialogButton('Withdraw').click();

  await expect(detail.getStatus('Withdrawn')).toBeVisible();
  await expect(inbox.emptyState).toBeVisible();
});

test('an open dialog keeps its comment when the request is updated', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee);
  const review = new RequestPage(await open(manager, getRequestPath(request)));
  await review.getButton('Reject').click();
  await review.dialog.getByRole('textbox').fill('Personal trip');

  await withdraw(employee, request);

  await expect(review.getStatus('Withdrawn')).toBeVisible();
  await expect(review.dialog.getByRole('textbox')).toHaveValue('Personal trip');
});

test('a dialog opened before a resubmit cannot decide the new revision', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee);
  const review = new RequestPage(await open(manager, getRequestPath(request)));
  await review.getButton('Reject').click();
  await resubmit(employee, await requestChanges(manager, request), { amountMinor: 9_900 });
  await expect(review.summary).toContainText('$99.00');

  await review.submitDialog('Reject', 'Too expensive');

  await expect(review.alert).toHaveText('This request was already updated');
  expect((await reread(employee, request)).status).toBe('pending');
});

test('approving offline fails and is not sent on reconnecting', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee);
  const review = new RequestPage(await open(manager, getRequestPath(request)));
  await expect(review.events).toHaveCount(1);
  const commandUrls: string[] = [];
  review.page.on(
    'request',
    (sent) => sent.url().endsWith('/command') && commandUrls.push(sent.url()),
  );
  await review.page.context().setOffline(true);
  await expect(review.page.getByRole('status')).toHaveText(/^Offline/);

  await review.approveRequest();
  await expect(review.alert).toHaveText("You're offline – try again when connected.");

  await review.page.context().setOffline(false);
  await withdraw(employee, request);
  await expect(review.getStatus('Withdrawn')).toBeVisible();
  expect(commandUrls).toEqual([]);
});

test('retrying after a lost reply does not approve the next stage too', async ({ open }) => {
  const { admin, employee, manager } = await createCompany();
  await saveWorkflows(admin, [managerStage(), membersStage('Budget', [manager])]);
  const request = await submit(employee);
  const review = new RequestPage(await open(manager, getRequestPath(request)));
  await review.page.route(
    '**/command',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await review.approveRequest();
  await expect(review.alert).toContainText('The server didn’t answer');
  await expect(review.summary).toContainText('Stage 2 of 2');

  await review.approveRequest();

  await expect(new InboxPage(review.page).heading).toBeVisible();
  expect(await reread(employee, request)).toMatchObject({ status: 'pending', stageIndex: 1 });
});

test('an opened request survives a reload', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee);
  const review = await new InboxPage(await open(manager, '/inbox')).openRequest(request.title);
  await expect(review.page).toHaveURL(getRequestPath(request));

  await review.page.reload();

  await expect(review.summary).toContainText(request.title);
  await expect(review.getButton('Approve')).toBeVisible();
});

test('the link to a request shows nothing to a colleague who may not read it', async ({ open }) => {
  const company = await createCompany();
  const request = await submit(company.employee);

  const page = await open(await company.hire('Lee Mora'), getRequestPath(request));

  await expect(page.getByText('This request isn’t available')).toBeVisible();
});

test('the Inbox shows the requests that arrived while a review covered it', async ({ open }) => {
  const { employee, manager } = await createCompany();
  await submit(employee, { type: 'advance', title: 'First' });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  const review = await inbox.openRequest('First');
  await submit(employee, { type: 'advance', title: 'Second' });
  await submit(employee, { type: 'advance', title: 'Third' });

  await review.approveRequest();

  await expect(inbox.getRow('Dana Ito')).toHaveText([/Second/, /Third/]);
});

test('the timeline of an advance details each event after the payout', async ({ open }) => {
  const company = await createCompany();
  const { employee, finance } = company;
  const advance = await recordReturn(finance, await submitAndPayAdvance(company, 40_000), 10_000);
  const details = { paidOn: today(), method: 'cash', reference: '' } as const;
  await finance.run('correctPayout', { ...seen(advance), details, comment: '' });
  const claim = await submitAndApprove(company, { amountMinor: 30_000, advanceId: advance.id });
  await payWithOffset(finance, claim, advance, 30_000);

  const detail = new RequestPage(await open(employee, getRequestPath(advance)));

  await expect(detail.events).toContainText([
    /^Money returned.*\$100\.00 on /,
    /^Payout corrected.*Method: Bank transfer → Cash$/,
    `$300.00 claimed in ${claim.reference}`,
  ]);
});
