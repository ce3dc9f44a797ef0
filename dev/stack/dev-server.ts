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

/** Requests the entry bundle and the signed-in chunk, which Metro builds only on demand. */
export async function warmDevServer(port: number): Promise<void> {
  while (!(await isListening(port))) await setTimeout(200);

  async function fetchText(urlPath = '/'): Promise<string> {
    return (await fetch(new URL(urlPath, `http://localhost:${port}`))).text();
  }
  const html = await fetchText();
  const entryBundle = await fetchText(/<script src="([^"]+)"/.exec(html)?.[1]);
  await fetchText(/"(\/app\/signed-in-chunk\.bundle[^"]*)"/.exec(entryBundle)?.[1]);
}
