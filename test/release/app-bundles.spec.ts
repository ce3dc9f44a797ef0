import { expect, test } from '@playwright/test';

import { PLATFORMS } from '@/dev/stack/release-build';

import {
  getInitialScriptKilobytes,
  INITIAL_SCRIPT_BUDGET_KB,
  isDevelopmentSource,
  isUnusedLocale,
  listBundleSources,
  listFontAssets,
} from '../support/release-bundles';

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle contains no module from dev/ or test/`, () => {
    const sources = listBundleSources(platform);

    expect(sources).toContain('/app/App.tsx');
    expect(sources.filter(isDevelopmentSource)).toEqual([]);
  });
}

test('the initial web scripts are within the size budget', () => {
  expect(getInitialScriptKilobytes()).toBeLessThanOrEqual(INITIAL_SCRIPT_BUDGET_KB);
});

test('the Android bundle contains no font', () => {
  expect(listFontAssets('android')).toEqual([]);
});

// zod's entry point re-exports all of its locales, and Metro cannot remove them.
test('no library but zod adds an unused locale to the Android bundle', () => {
  const sources = listBundleSources('android').filter((source) => !source.includes('/zod/'));

  expect(sources.filter(isUnusedLocale)).toEqual([]);
});
