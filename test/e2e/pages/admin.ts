import type { Locator, Page } from '@playwright/test';

export function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name }).click();
}

export function getDiscardDialog(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Discard your changes?' });
}

/** Opens the manager picker of a member who has no manager, and selects a search result. */
export async function selectManager(page: Page, query: string, name: string): Promise<void> {
  const picker = page.getByRole('dialog', { name: 'Choose a manager' });
  await clickButton(page, 'No manager');
  await picker.getByRole('searchbox').fill(query);
  await clickButton(picker, name);
}
