import { submit } from '@/dev/client/requests';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';

import { InboxPage } from './pages/inbox';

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
