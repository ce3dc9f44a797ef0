import type { Locator } from '@playwright/test';

import { submit } from '@/dev/client/requests';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';
import { submitAndApprove } from '@/test/support/finance';

import { FinancePage } from './pages/finance';
import { InboxPage } from './pages/inbox';
import { getRequestPath, RequestPage } from './pages/request';

/**
 * Clicks `control`, and returns whether a tap would reach the button named `label` as soon as it is
 * mounted. A second `click` could not guarantee that timing.
 */
async function isReachableOnMount(control: Locator, label: string): Promise<boolean> {
  const observation = await control.page().evaluateHandle((selector) => {
    const isReachable = new Promise<boolean>((resolve) => {
      new MutationObserver(() => {
        const button = document.querySelector(selector);
        if (!button) return;
        const { x, y, width, height } = button.getBoundingClientRect();
        resolve(button.contains(document.elementFromPoint(x + width / 2, y + height / 2)));
      }).observe(document.body, { childList: true, subtree: true });
    });
    return { isReachable };
  }, `[aria-label="${label}"]`);
  await control.click();
  return observation.evaluate(({ isReachable }) => isReachable);
}

test('a double tap on a row cannot press a button on the screen that it opens', async ({
  open,
}) => {
  const { employee, manager } = await createCompany();
  await submit(employee, { type: 'advance', title: 'Trade fair' });
  const inbox = new InboxPage(await open(manager, '/inbox'));

  expect(await isReachableOnMount(inbox.getRow('Trade fair'), 'More actions')).toBe(false);
});

test('a double tap on a button cannot press a button in the dialog that it opens', async ({
  open,
}) => {
  const { employee } = await createCompany();
  const request = await submit(employee, { type: 'advance' });
  const detail = new RequestPage(await open(employee, getRequestPath(request)));

  expect(await isReachableOnMount(detail.getButton('Withdraw'), 'Cancel')).toBe(false);
});

test('a double tap on Continue cannot pay the selection', async ({ open }) => {
  const company = await createCompany();
  await submitAndApprove(company, { type: 'advance' });
  const finance = new FinancePage(await open(company.finance, '/finance/pay'));
  await finance.getButton('Select all').click();

  expect(await isReachableOnMount(finance.getButton('Continue'), 'Mark 1 as paid')).toBe(false);
});

test('a double tap on a button cannot close the sheet that it opens', async ({ open }) => {
  const company = await createCompany();
  const request = await submitAndApprove(company, { type: 'advance' });
  const detail = new RequestPage(await open(company.finance, getRequestPath(request)));
  await detail.page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[aria-label="Mark as paid"]')) return;
      observer.disconnect();
      for (const type of ['mousedown', 'mouseup']) {
        document.elementFromPoint(1, 1).dispatchEvent(new MouseEvent(type, { bubbles: true }));
      }
    }).observe(document.body, { childList: true, subtree: true });
  });

  await detail.getButton('Record payout').click();

  await expect(detail.getButton('Mark as paid')).toBeInViewport();
});
