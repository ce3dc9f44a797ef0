import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { JSONReport } from '@playwright/test/reporter';
import { ensureEmulators } from '../stack/emulators';
import { testStack } from '../stack/local-stacks';
import { requireChromium } from '../stack/prerequisites';
import { runInScope, script, start } from '../stack/script';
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

async function runPlaywright(shard: string): Promise<Tally> {
  const file = path.join(await temporaryFolder(), 'report.json');
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: file };
  const args = ['test', `--shard=${shard}`, '--reporter=list,json'];
  const exitCode = await start('playwright', args, { env }).exitCode;
  const stats = readReport<JSONReport>(file)?.stats;
  return tally(exitCode, stats?.expected, stats?.unexpected);
}

// Each stage gets new emulators, because the Firestore emulator scans every stored document for
// every query, and blocks all writes and new listeners while it reruns a listener's query.
const STAGES: Record<string, () => Promise<Tally>> = {
  'Units, rules, functions and phone screens': () => runJest('unit', 'emulators', 'ios', 'android'),
  'Journeys, first half': () => runPlaywright('1/2'),
  'Journeys, second half': () => runPlaywright('2/2'),
};

script(async () => {
  requireChromium();
  await serveWebBuild(testStack);

  const total: Tally = { passed: 0, failed: 0 };
  for (const [stageName, runTests] of Object.entries(STAGES)) {
    // Stopping keeps the failed stage's screenshots and emulator log.
    if (total.failed > 0) {
      console.log(`Skipped: ${stageName}`);
      continue;
    }
    console.log(`\n${stageName}`);
    const results = await runInScope(async () => {
      await ensureEmulators(testStack);
      // The index tests check the queries and documents that the stage left in the emulator.
      return [await runTests(), await runJest('indexes')];
    });
    for (const { passed, failed } of results) {
      total.passed += passed;
      total.failed += failed;
    }
  }
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  return total.failed === 0 ? 0 : 1;
});
