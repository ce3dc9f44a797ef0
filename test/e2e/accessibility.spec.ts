import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import type { Scheme } from '@/constants/palette';
import { openView, type View } from '@/dev/views/view';
import { VIEWS, WIDE_VIEWS } from '@/dev/views/views';
import { createLongTextCompany, type LongTextCompany } from '@/test/fixtures/long-text-company';
import { expect, test } from '@/test/support/browser';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const PAGE_COLORS = { light: 'rgb(247, 244, 239)', dark: 'rgb(16, 24, 38)' };
const LAYOUTS = [
  { viewsByUser: VIEWS, viewport: { width: 390, height: 844 } },
  { viewsByUser: WIDE_VIEWS, viewport: { width: 1280, height: 800 } },
];

// Each test opens up to 25 views.
test.describe.configure({ timeout: 600_000 });

async function listViolations(page: Page): Promise<string[]> {
  // Legacy mode avoids opening an extra page per run, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Resolves once the app has rendered `colorScheme` and its CSS transitions have ended. */
async function setColorScheme(page: Page, colorScheme: Scheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('main').last()).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
  await page.waitForFunction(
    () => !document.getAnimations().some((animation) => animation instanceof CSSTransition),
  );
}

for (const { viewsByUser, viewport } of LAYOUTS) {
  for (const [user, views] of Object.entries<Record<string, View>>(viewsByUser)) {
    test(`accessibility: the ${user} views at ${viewport.width} points pass WCAG A and AA`, async ({
      open,
    }) => {
      // Not shared: the emulator reruns the listeners of every earlier page load on each write.
      const company = await createLongTextCompany();
      const person = user === 'signedOut' ? null : company[user as keyof LongTextCompany];
      const page = await open(person, '/', { viewport });
      // Accepts the browser's prompt about unsaved edits when the next view loads.
      page.on('dialog', (dialog) => dialog.accept());

      for (const [name, view] of Object.entries(views)) {
        await test.step(name, async () => {
          await openView(page, view, company);
          for (const colorScheme of ['dark', 'light'] as const) {
            await setColorScheme(page, colorScheme);
            // An action sheet keeps the colors that it was opened with.
            if (name.endsWith('Menu')) await openView(page, view, company);
            expect.soft(await listViolations(page), `${name}, ${colorScheme}`).toEqual([]);
          }
        });
      }
    });
  }
}
