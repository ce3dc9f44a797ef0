import { test as base, expect } from '@playwright/test';
import type { BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import type { Person } from '@/dev/client/person';
import { settingsFor, urlOf } from '@/dev/stack/stack';

interface Fixtures {
  /** Opens `path` in a browser context of its own, signed in as `person` unless that is null. */
  open(person: Person | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
  /** Lets this test log console errors that match, which would otherwise fail it. */
  allowConsoleError(pattern: RegExp): void;
  allowedErrors: RegExp[];
}

export type OpenPage = Fixtures['open'];

export const test = base.extend<Fixtures>({
  // Chromium logs every refusal and every call made offline, and Firestore a lost connection.
  allowedErrors: ({}, provide) =>
    provide([/^Failed to load resource/, /Could not reach Cloud Firestore backend/]),

  allowConsoleError: ({ allowedErrors }, provide) =>
    provide((pattern) => allowedErrors.push(pattern)),

  async open({ browser, allowedErrors }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (person, path = '/', options) => {
      const storageState = person ? createStorageState(person) : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      // In the headless shell, `setOffline` fires no event on `navigator.connection`. Without that
      // object, NetInfo listens to `online` and `offline`, as it does in Safari and Firefox.
      await context.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'connection'));
      context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? `${thrown.error()}`));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    const unexpected = errors.filter(
      (text) => !allowedErrors.some((allowed) => allowed.test(text)),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpected, 'console errors').toEqual([]);
  },
});

export { expect };

/** Returns the local storage that Firebase Auth writes on sign-in. */
export function createStorageState({ auth, stack }: Person): BrowserContextOptions['storageState'] {
  const name = `firebase:authUser:${settingsFor(stack).firebase.apiKey}:[DEFAULT]`;
  const localStorage = [{ name, value: JSON.stringify(auth.currentUser) }];
  return { cookies: [], origins: [{ origin: urlOf(stack, 'web'), localStorage }] };
}
