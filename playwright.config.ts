import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { testStack } from './dev/stack/local-stacks';
import { requireChromium } from './dev/stack/prerequisites';
import { urlOf } from './dev/stack/stack';

// Allows for cold function workers on a slow machine. The benchmark checks speed.
const STEP_TIMEOUT_MS = 60_000;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  tsconfig: require.resolve('./tsconfig.json'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The functions emulator runs four calls at a time.
  workers: Math.min(availableParallelism(), 4),
  timeout: 300_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL: urlOf(testStack, 'web'),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: requireChromium(),
      // Playwright's handler would exit a script before it has stopped the emulators.
      handleSIGINT: false,
      // Nothing leaves this computer, not even Firestore's own check for a connection.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
    },
  },
});
