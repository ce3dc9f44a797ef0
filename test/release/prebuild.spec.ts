import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT } from '@/dev/stack/local-stacks';
import { EXPO_LOCAL } from '@/dev/stack/web-build';
import { dependencies } from '@/package.json';

import { test } from './fixtures';

const MANIFEST_PATHS = {
  android: 'android/app/src/main/AndroidManifest.xml',
  ios: 'ios/Pocketback/Info.plist',
};

/** Runs `expo prebuild` on a copy of the app config in `directory` and returns the manifest. */
function generateManifest(directory: string, platform: keyof typeof MANIFEST_PATHS): string {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--platform', platform], {
    cwd: directory,
    env: { ...process.env, ...EXPO_LOCAL, CI: '1' },
    stdio: 'pipe',
  });
  return readFileSync(path.join(directory, MANIFEST_PATHS[platform]), 'utf8');
}

function parsePermissionName(element: string): string | undefined {
  return /permission\.(\w+)"/.exec(element)?.[1];
}

/** Approximates Gradle's manifest merge: app and library permissions, minus the removed ones. */
function listMergedPermissions(appManifest: string): (string | undefined)[] {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
  const elements =
    [appManifest, ...libraryManifests].join('').match(/<uses-permission[^>]+>/g) ?? [];
  const removed = elements
    .filter((element) => element.includes('"remove"'))
    .map(parsePermissionName);
  const declared = new Set(elements.map(parsePermissionName));
  return [...declared].filter((name) => !removed.includes(name)).sort();
}

test('the Android project requests only the permissions in use', ({ temporaryDirectory }) => {
  const manifest = generateManifest(temporaryDirectory, 'android');

  expect(listMergedPermissions(manifest)).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('the Android project disables cloud backup', ({ temporaryDirectory }) => {
  const manifest = generateManifest(temporaryDirectory, 'android');

  expect(manifest).toContain('android:allowBackup="false"');
});

test('every iOS permission text mentions receipts', ({ temporaryDirectory }) => {
  const plist = generateManifest(temporaryDirectory, 'ios');
  const matches = [...plist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g)];

  expect(Object.fromEntries(matches.map(([, name, text]) => [name, text]))).toEqual({
    Camera: expect.stringContaining('receipt'),
    FaceID: expect.stringContaining('receipt'),
    PhotoLibrary: expect.stringContaining('receipt'),
    // expo-dev-launcher's build phase removes this key from release builds.
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
  });
});
