import { submit } from '@/dev/client/requests';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';

import { InboxPage } from './pages/inbox';

test('a list that was emptied while covered renders the next row', async ({ open }) => {
  const { manager, employee } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Site survey' });
  const inbox = new InboxPage(await open(manager, '/inbox'));
  const review = await inbox.openRequest('Site survey');
  await review.requestChanges('Add the dates');
  await expect(inbox.emptyState).toBeVisible();

  await submit(employee, { type: 'advance', title: 'Trade fair' });

  await expect(inbox.getRow('Trade fair')).toBeVisible();
});

test('an empty list shows a row that arrived while another tab was open', async ({ open }) => {
  const { manager, employee } = await createCompany();
  const page = await open(manager, '/inbox');
  const inbox = new InboxPage(page);
  await expect(inbox.emptyState).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();

  await submit(employee, { type: 'advance', title: 'Trade fair' });
  await page.getByRole('tab', { name: 'Inbox, 1' }).click();

  await expect(inbox.getRow('Trade fair')).toBeVisible();
});
