import type { Route } from '@playwright/test';

import { managerStage, membersStage, saveWorkflows } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import { approve, submit } from '@/dev/client/requests';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { type Company, createCompany } from '@/test/support/company';

import { EditorPage } from './pages/editor';
import { InboxPage } from './pages/inbox';
import { getRequestPath, RequestPage } from './pages/request';

const TITLE = 'Hotel, client visit';

test('acceptance 4: a submission is pending at stage 1 and reaches the open Inbox', async ({
  open,
}) => {
  const { employee, manager } = await createCompany({ twoStages: true });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  await expect(inbox.emptyState).toBeVisible();

  const editor = new EditorPage(await open(employee));
  await editor.page.getByRole('button', { name: 'New', exact: true }).click();
  await editor.fill({ amount: '1,250.00', title: TITLE, category: 'Travel' });
  await editor.attach({ name: 'hotel.jpg', buffer: await receiptPhoto() });
  await editor.submit();

  const detail = new RequestPage(editor.page);
  await expect(detail.getStatus('Pending')).toBeVisible();
  await expect(detail.summary).toContainText('Stage 1 of 2 · Manager');
  await expect(detail.events).toHaveText([/^Submitted.*Dana Ito/]);
  await expect(detail.upcomingSteps).toHaveText([/^Manager.*Waiting for Omar Diaz/, /^Finance/]);
  await expect(inbox.getRow(TITLE)).toHaveText(/Dana Ito.*\$1,250\.00.*\d min/);
});

test('acceptance 5: manager and finance approve, leaving three events in order', async ({
  open,
}) => {
  const { employee, manager, finance } = await createCompany({ twoStages: true });
  const request = await submit(employee, { title: TITLE });
  const detail = new RequestPage(await open(employee, getRequestPath(request)));
  const managerInbox = new InboxPage(await open(manager, '/inbox'));
  const financeInbox = new InboxPage(await open(finance, '/inbox'));
  await expect(financeInbox.emptyState).toBeVisible();

  await (await managerInbox.openRequest(TITLE)).approveRequest();
  await expect(managerInbox.emptyState).toBeVisible();
  await expect(detail.summary).toContainText('Stage 2 of 2 · Finance');
  await (await financeInbox.openRequest(TITLE)).approveRequest();

  await expect(detail.getStatus('Approved')).toBeVisible();
  await expect(detail.events).toHaveText([
    /^Submitted.*Dana Ito/,
    /^Approved · Manager.*Omar Diaz/,
    /^Approved · Finance.*Farah Khan/,
  ]);
});

test('acceptance 6: requesting changes needs a comment, and the submitter resubmits', async ({
  open,
}) => {
  const { employee, manager } = await createCompany({ twoStages: true });
  const request = await submit(employee, { title: TITLE });
  const detail = new RequestPage(await open(employee, getRequestPath(request)));
  const inbox = new InboxPage(await open(manager, '/inbox'));
  const review = await inbox.openRequest(TITLE);

  await review.requestChanges('');
  await expect(review.alert).toHaveText('A comment is required');
  await expect(detail.getStatus('Pending')).toBeVisible();

  await review.submitDialog('Request changes', 'Add GST bill');
  await expect(inbox.emptyState).toBeVisible();
  await expect(detail.getStatus('Changes requested')).toBeVisible();
  await expect(detail.events.last()).toContainText('Add GST bill');

  await detail.getButton('Edit and resubmit').click();
  const editor = new EditorPage(detail.page);
  await editor.attach({ name: 'gst-bill.jpg', buffer: await receiptPhoto() });
  await editor.submit();

  await expect(detail.getStatus('Pending')).toBeVisible();
  await expect(detail.events.last()).toHaveText(/^Resubmitted.*Added gst-bill\.jpg/);
  await expect(inbox.getRow(TITLE)).toBeVisible();
});

test('acceptance 7: an amount below the finance minimum needs only the manager', async ({
  open,
}) => {
  const { employee, manager } = await createCompany({ financeFromMinor: 500_000 });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  const editor = new EditorPage(await open(employee));
  await editor.page.getByRole('button', { name: 'New', exact: true }).click();
  await editor.fill({ amount: '800.00', title: TITLE, category: 'Travel' });
  await editor.attach({ name: 'hotel.jpg', buffer: await receiptPhoto() });
  await editor.submit();
  const detail = new RequestPage(editor.page);
  await expect(detail.summary).toContainText('Stage 1 of 1 · Manager');

  await (await inbox.openRequest(TITLE)).approveRequest();

  await expect(detail.getStatus('Approved')).toBeVisible();
  await expect(detail.events).toHaveText([/^Submitted/, /^Approved · Manager/]);
});

test('acceptance 8: a payout marks the request paid and updates the Dashboard', async ({
  open,
}) => {
  const { employee, manager, finance } = await createCompany();
  const request = await submit(employee, { title: TITLE, amountMinor: 125_000 });
  await approve(manager, request);
  const detail = new RequestPage(await open(employee, getRequestPath(request)));
  const dashboard = await open(finance, '/dashboard');
  const totals = dashboard.getByRole('list', { name: 'By status' });
  await expect(totals).toContainText(/Approved · 1\s*\$1,250\.00/);

  await dashboard.getByRole('button', { name: TITLE }).click();
  await dashboard.getByLabel(/^Paid amount/).fill('1,250.00');
  await dashboard.getByLabel('Method').selectOption({ label: 'Bank transfer' });
  await dashboard.getByRole('button', { name: 'Mark as paid' }).click();

  await expect(totals).toContainText(/Paid · 1\s*\$1,250\.00/);
  await expect(totals).toContainText(/Approved · 0\s*\$0\.00/);
  await expect(detail.getStatus('Paid')).toBeVisible();
  await expect(detail.page.getByText('Bank transfer', { exact: true })).toBeVisible();
});

test('acceptance 9: of two simultaneous approvals at a middle stage, one succeeds', async ({
  open,
}) => {
  const company = await createCompany();
  const approvers = await createApprovers(company);
  await saveWorkflows(company.admin, [
    managerStage(),
    membersStage('Budget', approvers),
    membersStage('Finance', [company.finance]),
  ]);
  const path = getRequestPath(await approve(company.manager, await submit(company.employee)));
  const first = new RequestPage(await open(approvers[0], path));
  const second = new RequestPage(await open(approvers[1], path));

  const loser = await raceApprovals(first, second);

  await expect(loser.alert).toHaveText('This request was already updated');
  await expect(loser.summary).toContainText('Stage 3 of 3 · Finance');
  await expect(loser.events).toHaveText([
    /^Submitted/,
    /^Approved · Manager/,
    /^Approved · Budget/,
  ]);
});

test('acceptance 9: of two simultaneous approvals at the last stage, one succeeds', async ({
  open,
}) => {
  const company = await createCompany();
  const approvers = await createApprovers(company);
  await saveWorkflows(company.admin, [membersStage('Budget', approvers)]);
  const path = getRequestPath(await submit(company.employee));
  const first = new RequestPage(await open(approvers[0], path));
  const second = new RequestPage(await open(approvers[1], path));

  const loser = await raceApprovals(first, second);

  await expect(loser.alert).toHaveText('This request was already updated');
  await expect(loser.getStatus('Approved')).toBeVisible();
  await expect(loser.events).toHaveText([/^Submitted/, /^Approved · Budget/]);
});

async function createApprovers(company: Company): Promise<[Person, Person]> {
  return [
    await company.hire('Lee Mora', { roles: ['approver'] }),
    await company.hire('Ana Kaya', { roles: ['approver'] }),
  ];
}

/**
 * Taps Approve on both pages, and releases the two commands together once both are in flight.
 * Waits for the winner to return to the Inbox, and returns the other page.
 */
async function raceApprovals(first: RequestPage, second: RequestPage): Promise<RequestPage> {
  const heldRoutes: Route[] = [];
  for (const review of [first, second]) {
    await review.page.route('**/command', (route) => void heldRoutes.push(route));
    await review.approveRequest();
  }
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  const isOnInbox = (review: RequestPage): boolean => review.page.url().endsWith('/inbox');
  await expect.poll(() => [first, second].filter(isOnInbox).length).toBe(1);
  return isOnInbox(first) ? second : first;
}
