import os from 'node:os';
import { parseArgs, stripVTControlCharacters } from 'node:util';
import { PASSWORD } from '../client/person';
import { DEMO_LOGINS } from '../demo/company';
import { seedDemo } from '../demo/seed';
import { startDevServer, warmDevServer } from '../stack/dev-server';
import { startEmulators } from '../stack/emulators';
import { demoStack } from '../stack/local-stacks';
import { requireFreePorts } from '../stack/prerequisites';
import { exit, Problem, script } from '../stack/script';

function lanAddress(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Problem('This computer is on no network that a phone could share.');
  return found.address;
}

/** Passes on what functions print, mail included, and the emulators' warnings. */
function showIfUseful(line: string): void {
  const text = stripVTControlCharacters(line);
  if (/^[>⚠⬢]/.test(text) && !/"severity":"DEBUG"|"node" version/.test(text)) console.log(text);
}

function welcome(webUrl: string, forPhone: boolean): string {
  const logins = Object.values(DEMO_LOGINS).map(
    ({ role, name, email }) => `  ${role.padEnd(10)}${name.padEnd(12)}${email}`,
  );
  return [
    `\nPocketback is running at ${webUrl}\n`,
    ...logins,
    `\n  Password for all: ${PASSWORD}\n`,
    forPhone
      ? 'On a phone, open that address in a browser, or scan the QR code with a development build.'
      : 'To reach it from a phone: npm run dev -- --phone',
    'Mail that the app sends is shown here. Ctrl-C stops everything and discards the data.\n',
  ].join('\n');
}

script(async () => {
  const { phone = false } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const port = demoStack.ports.web;
  const webUrl = `http://${phone ? lanAddress() : 'localhost'}:${port}`;
  await requireFreePorts([port]);

  const listenOn = phone ? '0.0.0.0' : demoStack.host;
  const output = await startEmulators(demoStack, { listenOn, webUrl, watch: true });

  console.log('Seeding the demo company and bundling the app…');
  const stopped = startDevServer(port, phone).exitCode.then(exit);
  await Promise.all([seedDemo(demoStack), warmDevServer(port)]);
  console.log(welcome(webUrl, phone));
  output.on('line', showIfUseful);
  await stopped;
});
