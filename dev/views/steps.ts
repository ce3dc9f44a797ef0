import type { Page } from '@playwright/test';

import { approve, submit, withdraw } from '../client/requests';
import { openActionMenu } from './action-menu';
import type { Staff } from './view';

const INVITE_ROWS = [
  'E-mail,Name,Roles',
  'bartholomew.featherstonehaugh@international-holdings.test,Bartholomew Featherstonehaugh,finance',
  'not an address,Jo Berg,employee',
].join('\n');

export function enterEmail(page: Page): Promise<void> {
  return page.getByRole('textbox', { name: 'E-mail' }).fill('dana@larkspur.test');
}

export function pasteInviteRows(page: Page): Promise<void> {
  return page.getByRole('textbox', { name: 'Paste rows' }).fill(INVITE_ROWS);
}

export function openAttachMenu(page: Page): Promise<void> {
  return openActionMenu(page.getByRole('button', { name: /^Add receipt/ }));
}

export function openRequestMenu(page: Page): Promise<void> {
  return openActionMenu(page.getByRole('button', { name: 'More actions' }));
}

export function openPeriodDialog(page: Page): Promise<void> {
  return page.getByRole('radio', { name: 'Other' }).click();
}

export function toggleAdminRole(page: Page): Promise<void> {
  return page.getByRole('checkbox', { name: /^Admin/ }).click();
}

export async function disconnectNetwork(page: Page): Promise<void> {
  await page.getByText('updated just now').waitFor();
  await page.context().setOffline(true);
}

/** Confirms a bulk approval of a request that was withdrawn after it was selected. */
export async function approveStaleRequest(page: Page, { employee }: Staff): Promise<void> {
  const request = await submit(employee, { type: 'advance', title: 'Cancelled trip' });
  await page.getByRole('checkbox', { name: request.title }).click();
  await page.getByRole('button', { name: 'Approve 1' }).click();
  await withdraw(employee, request);
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
}

/** Selects a newly approved request, so that paying it leaves the other views' data unchanged. */
export async function selectNewPayable(page: Page, { employee, manager }: Staff): Promise<void> {
  const fields = { title: 'Bus ticket', amountMinor: 2_50 };
  await approve(manager, await submit(employee, fields));
  await page.getByRole('checkbox', { name: fields.title }).click();
}
