import { once } from 'node:events';
import { readdirSync, statSync, utimesSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import compression from 'compression';
import express from 'express';
import { ROOT, type LocalStack } from './local-stacks';
import { requireFreePorts } from './prerequisites';
import { run } from './script';

/** Keeps Expo's CLI from calling Expo's servers, none of which this project uses. */
export const EXPO_LOCAL = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'contexts', 'domain', 'lib', 'dev/stack'],
  ...['app.config.ts', 'babel.config.js', 'package-lock.json'],
  ...['dev/index.ts', 'dev/emulated-services.ts'],
];

/** Serves the development entry's web export, after exporting it again if it is stale. */
export async function serveWebBuild(stack: LocalStack): Promise<void> {
  await requireFreePorts([stack.ports.web]);
  const outputDirectory = path.join(stack.folder, 'web');
  await exportIfStale(outputDirectory);
  // Compressing 4 MB for every browser context would only slow the journeys down.
  await serveDirectory(outputDirectory, {
    host: stack.host,
    port: stack.ports.web,
    isCompressed: false,
  });
}

/** Serves a web export as docs/deployment.md describes, and returns its origin. */
export async function serveDirectory(
  root: string,
  { host, port, isCompressed }: { host: string; port: number; isCompressed: boolean },
): Promise<string> {
  const server = express()
    .use(compression({ filter: () => isCompressed }))
    .use('/_expo', express.static(path.join(root, '_expo'), { immutable: true, maxAge: '1y' }))
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(port, host);
  await once(server, 'listening');
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}

async function exportIfStale(folder: string): Promise<void> {
  const page = path.join(folder, 'index.html');
  const exportedAt = lastChange(page);
  if (SOURCES.every((source) => lastChange(path.join(ROOT, source)) < exportedAt)) return;

  console.log('Exporting the web app…');
  const startedAt = new Date();
  await run('expo', ['export', '--platform', 'web', '--output-dir', folder, 'dev'], {
    env: EXPO_LOCAL,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // A file saved during the export may have missed it.
  utimesSync(page, startedAt, startedAt);
}

function lastChange(place: string): number {
  const stats = statSync(place, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() ? readdirSync(place) : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside.map((name) => lastChange(path.join(place, name))));
}
