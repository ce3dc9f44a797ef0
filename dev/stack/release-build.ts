import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { SettingName } from '@/lib/settings';
import { ROOT } from './local-stacks';
import { run } from './script';
import { EXPO_LOCAL } from './web-build';

export const PLATFORMS = ['ios', 'android', 'web'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const RELEASE_DIRECTORY = path.join(ROOT, 'dev/build/release');

/** Valid production settings. The hosts are under the reserved `.test` domain. */
export const RELEASE_SETTINGS: Record<SettingName, string> = {
  POCKETBACK_FIREBASE_API_KEY: 'release-key',
  POCKETBACK_FIREBASE_PROJECT_ID: 'release-check',
  POCKETBACK_FIREBASE_APP_ID: 'release-app',
  POCKETBACK_FUNCTIONS_URL: 'https://functions.acme.test',
  POCKETBACK_WEB_URL: 'https://expenses.acme.test',
  POCKETBACK_SENTRY_DSN: 'https://key@sentry.acme.test/1',
};

// Metro inlines the settings into cached modules, so RELEASE_SETTINGS need a separate cache.
const CACHE_DIRECTORY = path.join(ROOT, 'node_modules/.cache/release');
// The Hermes compiler has no Linux build for Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production entry point, with source maps, to `RELEASE_DIRECTORY`. */
export async function exportRelease(platforms: readonly Platform[]): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const args = [
    ...['export', '--source-maps', '--output-dir', RELEASE_DIRECTORY],
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  console.log(`Exporting the production app for ${platforms.join(', ')}…`);
  await run('expo', args, {
    env: { ...EXPO_LOCAL, ...RELEASE_SETTINGS, EXPO_NO_DOTENV: '1', TMPDIR: CACHE_DIRECTORY },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
