import type { Locator, Page } from '@playwright/test';

/** Waits until the action menu has faded in, because it ignores input until then. */
export async function waitForActionMenu(page: Page): Promise<void> {
  const cancelButton = page.getByRole('dialog').getByRole('button', { name: 'Cancel' });
  await page.waitForFunction(
    (button: Element | null) => {
      for (let element = button; element; element = element.parentElement) {
        if (getComputedStyle(element).opacity !== '1') return false;
      }
      return true;
    },
    await cancelButton.elementHandle(),
  );
}

export async function openActionMenu(button: Locator): Promise<void> {
  await button.click();
  await waitForActionMenu(button.page());
}
