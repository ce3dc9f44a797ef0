import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { JSONReport } from '@playwright/test/reporter';
import { ensureEmulators } from '../stack/emulators';
import { testStack } from '../stack/local-stacks';
import { requireChromium } from '../stack/prerequisites';
import { script, start } from '../stack/script';
import { temporaryFolder } from '../stack/temporary-folder';
import { serveWebBuild } from '../stack/web-build';

interface Tally {
  passed: number;
  failed: number;
}

function readReport<Report>(file: string): Report | undefined {
  return existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Report) : undefined;
}

/** A run can fail with no failed test, as when a file does not load; that counts as one. */
function tally(exitCode: number, passed = 0, failed = 0): Tally {
  return { passed, failed: exitCode === 0 ? failed : Math.max(failed, 1) };
}

async function runJest(...projects: string[]): Promise<Tally> {
  const file = path.join(await temporaryFolder(), 'report.json');
  const args = ['--json', '--outputFile', file, '--selectProjects', ...projects];
  const exitCode = await start('jest', args).exitCode;
  const report = readReport<{ numPassedTests: number; numFailedTests: number }>(file);
  return tally(exitCode, report?.numPassedTests, report?.numFailedTests);
}

async function runPlaywright(): Promise<Tally> {
  const file = path.join(await temporaryFolder(), 'report.json');
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: file };
  const exitCode = await start('playwright', ['test', '--reporter=list,json'], { env }).exitCode;
  const stats = readReport<JSONReport>(file)?.stats;
  return tally(exitCode, stats?.expected, stats?.unexpected);
}

script(async () => {
  requireChromium();
  await Promise.all([ensureEmulators(testStack), serveWebBuild(testStack)]);

  const runs = [
    await runJest('unit', 'emulators', 'ios', 'android'),
    await runPlaywright(),
    // Last, because it checks the indexes against every query that the emulator has seen.
    await runJest('indexes'),
  ];
  const passed = runs.reduce((sum, run) => sum + run.passed, 0);
  const failed = runs.reduce((sum, run) => sum + run.failed, 0);
  console.log(`\n${passed} passed, ${failed} failed`);
  return failed === 0 ? 0 : 1;
});
