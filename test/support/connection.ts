import type { Locator, Page, Route } from '@playwright/test';

/** URL patterns of the HTTP requests that the editor sends. */
export const ENDPOINTS = {
  draftRead: /documents:batchGet/,
  draftCommit: /documents:commit/,
  upload: /\/media\/.*\?name=/,
  readReceipt: /\/readReceipt$/,
  command: /\/command$/,
};

export async function goOffline(page: Page): Promise<void> {
  await page.context().setOffline(true);
  await getOfflineStrip(page).waitFor();
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await getOfflineStrip(page).waitFor({ state: 'hidden' });
}

function getOfflineStrip(page: Page): Locator {
  return page.getByText(/^Offline ·/).filter({ visible: true });
}

/** Serves the app's bundles while the context is offline, as they are for an installed phone app. */
export async function serveBundlesOffline(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  // A fulfilled document has no IP address, so Chromium asks before it may call the emulators.
  await page.context().grantPermissions(['local-network-access'], { origin });
  await page.context().route(`${origin}/**`, (route) =>
    route
      .fetch()
      .then((response) => route.fulfill({ response }))
      // Rejects if the page closed during the fetch.
      .catch(() => undefined),
  );
}

/** Intercepts the next request to `endpoint`. It stays pending until the test handles its route. */
export async function interceptNextRequest(
  page: Page,
  endpoint: RegExp,
): Promise<{ waitForRoute(): Promise<Route> }> {
  let resolveRoute: (route: Route) => void;
  const intercepted = new Promise<Route>((resolve) => (resolveRoute = resolve));
  let requestCount = 0;
  // Not `times: 1`: when a page's last handler expires, Playwright releases every pending route.
  await page.route(endpoint, (route) => {
    requestCount += 1;
    return requestCount === 1 ? resolveRoute(route) : route.fallback();
  });
  return { waitForRoute: () => intercepted };
}
