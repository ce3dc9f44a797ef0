import { today } from '@/dev/client/drafts';
import { submit } from '@/dev/client/requests';
import { addDays } from '@/domain/days';

import { expect, test } from '../support/browser';
import { createCompany } from '../support/company';
import { InboxPage } from './pages/inbox';
import { getRequestPath, RequestPage } from './pages/request';
import { SettingsPage } from './pages/settings';

async function submitAbsence(settings: SettingsPage, until = addDays(today(), 7)): Promise<void> {
  await settings.getButton('Name a delegate').click();
  await settings.getButton('Delegate').click();
  await settings.getButton('Farah Khan').click();
  await settings.page.getByLabel('Last day away').fill(until);
  await settings.getDialogButton('Save').click();
}

test('review: a delegate approves on behalf of a manager who is away', async ({ open }) => {
  const { manager, employee, finance } = await createCompany();
  const request = await submit(employee, { type: 'advance', title: 'Trade fair' });
  const delegateInbox = new InboxPage(await open(finance, '/inbox'));
  await expect(delegateInbox.emptyState).toBeVisible();

  await submitAbsence(new SettingsPage(await open(manager, '/settings')));
  await (await delegateInbox.openRequest('Trade fair')).approveRequest();

  const detail = new RequestPage(await open(employee, getRequestPath(request)));
  await expect(detail.getStatus('Approved')).toBeVisible();
  await expect(detail.events.last()).toContainText(/Farah Khan.*Omar Diaz/);
});

test('admin: an admin names a delegate for a reviewer', async ({ open }) => {
  const { admin, manager } = await createCompany();
  await submitAbsence(new SettingsPage(await open(admin, `/admin/members/${manager.id}`)));
  const settings = new SettingsPage(await open(manager, '/settings'));
  await expect(settings.getButton('Away until')).toContainText('Farah Khan is covering');
});

test('ending cover removes the request from the delegate’s Inbox', async ({ open }) => {
  const { manager, employee, finance } = await createCompany();
  const absence = { delegateId: finance.id, until: addDays(today(), 7) };
  await manager.run('setAbsence', { memberId: manager.id, absence });
  await submit(employee, { type: 'advance', title: 'Trade fair' });
  const delegateInbox = new InboxPage(await open(finance, '/inbox'));
  await expect(delegateInbox.getRow('Trade fair')).toBeVisible();

  await new SettingsPage(await open(manager, '/settings')).getButton('End cover now').click();
  await expect(delegateInbox.emptyState).toBeVisible();
});

test('a last day in the past shows an error in the Away form', async ({ open }) => {
  const settings = new SettingsPage(await open((await createCompany()).manager, '/settings'));
  await submitAbsence(settings, addDays(today(), -1));
  await expect(settings.dialog.getByRole('alert')).toHaveText('The date must be today or later');
});
