import path from 'node:path';

import { expect, type Page, type Route, test } from '@playwright/test';

import { RELEASE_DIRECTORY, RELEASE_SETTINGS } from '@/dev/stack/release-build';

const WEB_URL = RELEASE_SETTINGS.POCKETBACK_WEB_URL;
const SENTRY_ORIGIN = new URL(RELEASE_SETTINGS.POCKETBACK_SENTRY_DSN).origin;

interface ReleaseApp {
  /** The body of every request to Sentry so far. */
  envelopes: string[];
  unblockSentry(): Promise<void>;
}

/** Opens the production export with the Sentry chunk blocked. Playwright answers every request. */
async function openReleaseApp(page: Page): Promise<ReleaseApp> {
  const envelopes: string[] = [];
  await page.route(`${SENTRY_ORIGIN}/**`, (route) => {
    envelopes.push(route.request().postData() ?? '');
    return route.fulfill({ json: {} });
  });
  await page.route(`${WEB_URL}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const filePath = path.extname(pathname) ? pathname : 'index.html';
    return route.fulfill({ path: path.join(RELEASE_DIRECTORY, filePath) });
  });
  const sentryRoute = new Promise<Route>((resolve) => page.route(/\/sentry-\w+\.js$/, resolve));

  await page.goto(`${WEB_URL}/sign-in?invite=7K3F9QXZ`);
  await page.getByLabel('E-mail').fill('dana@acme.test');
  return { envelopes, unblockSentry: async () => (await sentryRoute).fallback() };
}

async function throwUncaught(page: Page, errorType: 'RangeError' | 'SyntaxError'): Promise<void> {
  await page.addScriptTag({
    content: `console.log('Hotel in Lisbon'); throw new ${errorType}('dana@acme.test: $412.50')`,
  });
}

test('an error thrown before Sentry loads is reported after it loads', async ({ page }) => {
  const { envelopes, unblockSentry } = await openReleaseApp(page);

  await throwUncaught(page, 'RangeError');
  await unblockSentry();

  await expect.poll(() => envelopes).toEqual([expect.stringContaining('"type":"RangeError"')]);
});

test('a web crash report contains no input, console output or URL', async ({ page }) => {
  const { envelopes, unblockSentry } = await openReleaseApp(page);
  await throwUncaught(page, 'RangeError');
  await unblockSentry();
  await expect.poll(() => envelopes).toHaveLength(1);

  await throwUncaught(page, 'SyntaxError');

  await expect.poll(() => envelopes[1]).toContain('"type":"SyntaxError"');
  expect(envelopes.join()).not.toMatch(/dana|Lisbon|\$412|7K3F9QXZ|sign-in|expenses\.acme/);
});
