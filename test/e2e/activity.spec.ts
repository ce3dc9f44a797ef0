import { approve, submit } from '@/dev/client/requests';

import { expect, test } from '../support/browser';
import { createCompany } from '../support/company';
import { waitForMail } from '../support/mail';
import { createEmptyPreferences } from '../support/preferences';
import { RequestPage } from './pages/request';
import { getTab } from './pages/settings';
import { SignInPage } from './pages/sign-in';

test('review: an Activity entry leads to a decision that the submitter sees', async ({ open }) => {
  const { manager, employee } = await createCompany();
  const [managerPage, employeePage] = await Promise.all([
    open(manager),
    open(employee, '/activity'),
  ]);
  await expect(getTab(managerPage, 'Activity')).toBeVisible();
  await submit(employee, { type: 'advance', title: 'Trade fair' });

  await managerPage.getByRole('tab', { name: 'Activity, 1' }).click();
  await managerPage.getByRole('button', { name: /^Your turn.*Trade fair/ }).click();
  await new RequestPage(managerPage).approveRequest();

  await employeePage.getByRole('button', { name: /^Approved.*Trade fair.*Omar Diaz/ }).click();
  await expect(new RequestPage(employeePage).getStatus('Approved')).toBeVisible();
});

test('review: the link in a mail leads through sign-in to a decision', async ({ open }) => {
  const { manager, employee } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Trade fair' });
  const { text } = await waitForMail(manager.email, /^Your turn/);

  const page = await open(null, /^http.*\/requests\/.*$/m.exec(text)?.[0]);
  await new SignInPage(page).signIn(manager);
  await new RequestPage(page).rejectRequest('We are not attending');
  expect((await waitForMail(employee.email, /^Rejected/)).text).toContain('We are not attending');
});

test('opening Activity clears the badge on another device', async ({ open }) => {
  const { manager, employee } = await createCompany();
  await submit(employee, { type: 'advance' });
  await createEmptyPreferences(manager);
  const tab = getTab(await open(manager), 'Activity');
  await expect(tab).toHaveAccessibleName('Activity, 1');

  await open(manager, '/activity');
  await expect(tab).toHaveAccessibleName('Activity');
});

test('an entry stays marked as unread until another tab is selected', async ({ open }) => {
  const { manager, employee } = await createCompany();
  await approve(manager, await submit(employee, { type: 'advance' }));
  await createEmptyPreferences(employee);
  const page = await open(employee, '/activity');
  const entry = page.getByRole('button', { name: /^Approved/ });
  await entry.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(entry).toHaveAccessibleName(/Unread/);

  await getTab(page, 'Settings').click();
  await getTab(page, 'Activity').click();
  await expect(entry).not.toHaveAccessibleName(/Unread/);
});
