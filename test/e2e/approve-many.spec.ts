import { requestChanges, reread, resubmit, submit } from '@/dev/client/requests';
import { submitAdvances } from '@/test/fixtures/advances';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';

import { InboxPage } from './pages/inbox';

test('review: approving 20 in three taps names the one that changed', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const unchanged = await submitAdvances(employee, 19);
  const changed = await submit(employee, { type: 'advance', title: 'Booth', amountMinor: 30_000 });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  const dialog = inbox.page.getByRole('dialog');

  await inbox.getButton('Select').click();
  await inbox.getButton('Select all').click();
  await inbox.getButton('Approve 20').click();
  await expect(dialog).toContainText(/Approve 20 requests\?.*\$490\.00/);
  await resubmit(employee, await requestChanges(manager, changed), { amountMinor: 90_000 });
  await dialog.getByRole('button', { name: 'Approve' }).click();

  await expect(dialog.getByRole('heading')).toHaveText('19 of 20 approved');
  await expect(dialog.getByRole('button', { name: changed.reference })).toContainText(
    'This request was already updated',
  );
  expect((await reread(employee, changed)).status).toBe('pending');
  for (const request of unchanged)
    expect((await reread(employee, request)).status).toBe('approved');
});

test('review: Select all includes the requests beyond the first page', async ({ open }) => {
  const { employee, manager } = await createCompany();
  await submitAdvances(employee, 22);
  const inbox = new InboxPage(await open(manager, '/inbox'));

  await inbox.getButton('Select').click();
  await inbox.getButton('Select all').click();

  await expect(inbox.page.getByText('22 selected · $253.00')).toBeVisible();
});

test('review: Select all leaves out a request with a warning', async ({ open }) => {
  const { employee, manager } = await createCompany();
  await submit(employee, { title: 'Hotel' });
  await submit(employee, { title: 'Same amount' });
  const inbox = new InboxPage(await open(manager, '/inbox'));

  await inbox.getButton('Select').click();
  await inbox.getButton('Select all').click();

  await expect(inbox.getCheckbox('Hotel')).toBeChecked();
  await expect(inbox.getCheckbox('Same amount')).not.toBeChecked();
  await expect(inbox.page.getByText('1 request with a warning isn’t selected.')).toBeVisible();
});

test('review: a checked request is unchecked when its revision changes', async ({ open }) => {
  const { employee, manager } = await createCompany();
  await submit(employee, { title: 'Hotel', amountMinor: 41_200 });
  const request = await submit(employee, { type: 'advance', title: 'Booth' });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  await inbox.getButton('Select').click();
  await inbox.getCheckbox('Booth').check();

  await resubmit(employee, await requestChanges(manager, request), { amountMinor: 900_000 });

  await expect(inbox.getCheckbox('$9,000.00')).not.toBeChecked();
});
