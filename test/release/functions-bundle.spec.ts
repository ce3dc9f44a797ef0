import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { ROOT } from '@/dev/stack/local-stacks';

import { isDevelopmentSource } from '../support/release-bundles';
import { test } from './fixtures';

const BUILD_DIRECTORY = path.join(ROOT, 'functions/build');

/** Links only the packages that `directory`'s package.json declares into its node_modules. */
function linkDeclaredDependencies(directory: string): void {
  const { dependencies } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  for (const packageName of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', packageName);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules', packageName), linkPath);
  }
}

test('the functions bundle contains no module from dev/ or test/', () => {
  const bundle = readFileSync(path.join(BUILD_DIRECTORY, 'index.js'), 'utf8');
  // esbuild precedes each module with a comment that contains its path.
  const sources = bundle.match(/(?<=^\/\/ )\S+$/gm) ?? [];

  expect(sources).toContain('functions/src/mail/smtp-sender.ts');
  expect(sources.filter(isDevelopmentSource)).toEqual([]);
});

test('the functions bundle loads with only its declared dependencies', ({ temporaryDirectory }) => {
  cpSync(BUILD_DIRECTORY, temporaryDirectory, { recursive: true });
  linkDeclaredDependencies(temporaryDirectory);

  const output = execFileSync('node', ['--print', 'JSON.stringify(Object.keys(require("./")))'], {
    cwd: temporaryDirectory,
    env: { ...process.env, GCLOUD_PROJECT: 'demo-release', METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual(
    expect.arrayContaining(['command', 'media', 'requestResetCode', 'confirmReset']),
  );
});
