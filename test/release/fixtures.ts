import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { test as base } from '@playwright/test';

interface Fixtures {
  /** Empty and outside the project, so module resolution cannot reach the project's node_modules. */
  temporaryDirectory: string;
}

export const test = base.extend<Fixtures>({
  async temporaryDirectory({}, provide) {
    const directory = await mkdtemp(path.join(os.tmpdir(), 'pocketback-release-'));
    await provide(directory);
    await rm(directory, { recursive: true });
  },
});
