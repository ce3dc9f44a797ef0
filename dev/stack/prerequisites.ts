import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { Problem } from './script';

const BROWSERS = [
  // Preferred, because the full browser renders its own UI for every browser context.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the first of `names` that is installed, or throws `errorMessage`. */
export function requireProgram(names: string[], errorMessage: string): string {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const programPath = names
    .flatMap((name) => directories.map((directory) => path.resolve(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!programPath) throw new Problem(errorMessage);
  return programPath;
}

export function requireChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  return requireProgram(
    chosen ? [chosen] : BROWSERS,
    'Chromium is missing: install it, or set CHROMIUM_PATH to it or to Chrome.',
  );
}

export async function isListening(port: number): Promise<boolean> {
  const socket = net.connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves once `port` is free or `timeoutMs` has elapsed. */
export async function waitForFreePort(port: number, timeoutMs = 30_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline && (await isListening(port))) await setTimeout(200);
}

export async function requireFreePorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port)) {
      throw new Problem(
        `Port ${port} is in use: stop what holds it, or move ours by setting POCKETBACK_PORT_OFFSET to a multiple of 100.`,
      );
    }
  }
}
