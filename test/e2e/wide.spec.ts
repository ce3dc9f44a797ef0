import type { Locator, Page } from '@playwright/test';

import { approve, submit } from '@/dev/client/requests';
import { waitForActionMenu } from '@/dev/views/action-menu';
import type { SubmittedRequest } from '@/domain/requests/request';
import { expect, test } from '@/test/support/browser';
import { type Company, createCompany } from '@/test/support/company';

import { clickButton, getDiscardDialog } from './pages/admin';

const DESKTOP = { viewport: { width: 1280, height: 800 } };
const TABLET = { viewport: { width: 768, height: 1024 } };

// One worker runs this file in order, so the company is created once.
test.describe.configure({ mode: 'default' });

let company: Company;
let hotelRequest: SubmittedRequest;

test.beforeAll(async () => {
  company = await createCompany();
  hotelRequest = await submit(company.employee, { title: 'Hotel' });
});

function getSideBarItem(page: Page, name: string): Locator {
  return page.getByRole('navigation').getByRole('button', { name });
}

function getDetailHeading(page: Page): Locator {
  return page.getByRole('heading', { name: hotelRequest.reference });
}

async function expectLeftOf(left: Locator, right: Locator): Promise<void> {
  await expect(left).toBeVisible();
  await expect(right).toBeVisible();
  const leftBox = (await left.boundingBox())!;
  const rightBox = (await right.boundingBox())!;
  expect(leftBox.x + leftBox.width).toBeLessThanOrEqual(rightBox.x);
}

test('wide: the side bar replaces the tab bar from 768 points', async ({ open }) => {
  const page = await open(company.admin, '/', TABLET);
  await expect(page.getByRole('navigation').getByRole('button')).toContainText([
    'Home',
    'Inbox',
    'Dashboard',
    'Activity',
    'Settings',
  ]);
  await expect(page.getByRole('tablist')).toBeHidden();

  await page.setViewportSize({ width: 767, height: 1024 });

  await expect(page.getByRole('tab')).toHaveCount(5);
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('wide: the Inbox, the fields and the receipt are side by side', async ({ open }) => {
  const page = await open(company.manager, '/inbox', DESKTOP);
  const row = page.getByRole('button', { name: 'Hotel' });

  await row.click();

  await expectLeftOf(row, page.getByText('Expense date'));
  await expectLeftOf(
    page.getByText('Expense date'),
    page.getByRole('img', { name: 'receipt.jpg' }),
  );
});

for (const [listName, role, path] of [
  ['Home', 'employee', '/'],
  ['Inbox', 'manager', '/inbox'],
  ['Activity', 'manager', '/activity'],
  ['All requests', 'finance', '/finance/requests'],
] as const) {
  test(`wide: the request selected in ${listName} survives a reload`, async ({ open }) => {
    const page = await open(company[role], path, DESKTOP);
    const row = page.getByRole('button', { name: 'Hotel' });
    await row.click();
    await expect(page).toHaveURL(/selected=/);

    await page.reload();

    await expectLeftOf(row, getDetailHeading(page));
    await expect(row).toHaveAttribute('aria-current', 'true');
  });
}

test('wide: a link with a selection opens the detail on a phone', async ({ open }) => {
  const page = await open(company.manager, `/inbox?selected=${hotelRequest.id}`);
  await expect(getDetailHeading(page)).toBeVisible();

  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Hotel' })).toBeVisible();
});

test('wide: rotating a phone keeps the full-screen receipt open', async ({ open }) => {
  const page = await open(company.manager, `/requests/${hotelRequest.id}`);
  await clickButton(page, 'receipt.jpg, open');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(page.getByRole('navigation')).toBeAttached();
  await expect(page.getByRole('dialog', { name: 'receipt.jpg' })).toBeVisible();
});

test('wide: approving a request closes its detail', async ({ open }) => {
  const { employee, manager } = await createCompany();
  const request = await submit(employee, { type: 'advance', title: 'Site survey' });
  const page = await open(manager, `/inbox?selected=${request.id}`, DESKTOP);

  await page.getByRole('button', { name: 'Approve', exact: true }).press('Enter');

  await expect(page.getByText('Requests open here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Site survey' })).toBeHidden();
});

test('wide: selecting another member with unsaved edits asks for confirmation', async ({
  open,
}) => {
  const page = await open(company.admin, `/admin/members?selected=${company.employee.id}`, DESKTOP);
  await page.getByRole('checkbox', { name: /^Finance/ }).click();

  await clickButton(page, 'Farah Khan');

  await expect(getDiscardDialog(page)).toBeVisible();
});

test('wide: the side bar leaves a pushed screen by keyboard', async ({ open }) => {
  const page = await open(company.admin, '/admin/workflows', DESKTOP);
  await expect(getSideBarItem(page, 'Settings')).toHaveAttribute('aria-current', 'page');

  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(getSideBarItem(page, 'Inbox')).toHaveAttribute('aria-current', 'page');
});

test('wide: the focused control has a focus ring', async ({ open }) => {
  const page = await open(company.employee, '/', DESKTOP);
  const homeItem = getSideBarItem(page, 'Home');
  await expect(homeItem).toHaveCSS('outline-style', 'none');

  await page.keyboard.press('Tab');

  await expect(homeItem).toHaveCSS('outline', 'rgb(130, 89, 15) solid 2px');
});

test('wide: Tab skips the screens of inactive tabs', async ({ open }) => {
  const page = await open(company.manager, '/', DESKTOP);
  await getSideBarItem(page, 'Inbox').click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();

  await getSideBarItem(page, 'Settings').press('Tab');

  await expect(page.getByRole('main').locator(':focus')).toBeVisible();
});

test('wide: Enter moves the focus to the detail, and Escape returns it to the row', async ({
  open,
}) => {
  const page = await open(company.manager, '/inbox', DESKTOP);
  const row = page.getByRole('button', { name: 'Hotel' });
  const detail = page.getByRole('main').filter({ has: getDetailHeading(page) });

  await row.press('Enter');
  await expect(detail).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(detail.locator(':focus')).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(row).toBeFocused();
});

test('wide: Escape closes a dialog and returns the focus to its button', async ({ open }) => {
  const page = await open(company.manager, `/inbox?selected=${hotelRequest.id}`, DESKTOP);
  const button = page.getByRole('main').getByRole('button', { name: 'Reject' });
  await button.press('Space');
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button).toBeFocused();
});

test('wide: a menu is operated by keyboard', async ({ open }) => {
  const page = await open(company.manager, `/inbox?selected=${hotelRequest.id}`, DESKTOP);
  const button = page.getByRole('button', { name: 'More actions' });
  await button.press('Enter');
  await waitForActionMenu(page);

  await page.getByRole('button', { name: 'Approve with a note' }).press('Enter');

  await expect(page.getByRole('textbox', { name: 'Comment' })).toBeFocused();
});

test('wide: Escape closes a menu and returns the focus to its button', async ({ open }) => {
  const page = await open(company.manager, `/inbox?selected=${hotelRequest.id}`, DESKTOP);
  const button = page.getByRole('button', { name: 'More actions' });
  await button.press('Enter');
  await waitForActionMenu(page);

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button).toBeFocused();
});

test('wide: Escape closes a sheet and returns the focus to its button', async ({ open }) => {
  const { employee, manager, finance } = await createCompany();
  const request = await approve(
    manager,
    await submit(employee, { type: 'advance', title: 'Trade fair' }),
  );
  const page = await open(finance, `/requests/${request.id}`, DESKTOP);
  const button = page.getByRole('button', { name: 'Record payout' });
  await button.press('Enter');
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button).toBeFocused();
});
