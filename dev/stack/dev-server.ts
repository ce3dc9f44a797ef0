import { setTimeout } from 'node:timers/promises';
import { isListening } from './prerequisites';
import { start, type Program } from './script';
import { EXPO_LOCAL } from './web-build';

/** For a phone, Expo shows its QR code and keys. Otherwise it only serves, to this computer. */
export function startDevServer(port: number, forPhone: boolean): Program {
  const audience = forPhone ? ['--lan', '--dev-client', '--scheme', 'pocketback'] : ['--localhost'];
  return start('expo', ['start', '--port', String(port), ...audience, 'dev'], {
    env: { ...EXPO_LOCAL, ...(!forPhone && { EXPO_UNSTABLE_HEADLESS: '1' }) },
  });
}

/** Has Metro build the web bundle now, so that the first visit does not wait for it. */
export async function warmDevServer(port: number): Promise<void> {
  while (!(await isListening(port))) await setTimeout(200);
  const origin = `http://localhost:${port}`;
  const page = await (await fetch(origin)).text();
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '/';
  await (await fetch(new URL(bundle, origin))).arrayBuffer();
}
