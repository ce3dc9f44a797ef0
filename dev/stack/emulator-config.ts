import { readFileSync, unwatchFile, watchFile, writeFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ROOT, type LocalStack } from './local-stacks';
import { onExit } from './script';
import { temporaryFolder } from './temporary-folder';

const RULES_FILE = 'firestore.rules';

/**
 * Keeps a copy of the rules up to date in `stack.folder`. The emulator reloads a file that is
 * rewritten in place, but stops watching one that Git or an editor replaces.
 */
export function mirrorRules(stack: LocalStack): void {
  const sourcePath = path.join(ROOT, RULES_FILE);
  function copyRules(): void {
    writeFileSync(path.join(stack.folder, RULES_FILE), readFileSync(sourcePath));
  }
  copyRules();
  watchFile(sourcePath, { interval: 500 }, (stats) => {
    if (stats.isFile()) copyRules();
  });
  onExit(() => unwatchFile(sourcePath));
}

/** Writes the stack's own firebase.json, and the parameters of its functions. */
export async function writeEmulatorConfig(
  stack: LocalStack,
  host: string,
  webUrl: string,
): Promise<void> {
  const { web: _web, websocket, firestore, ...others } = stack.ports;
  const config = {
    firestore: { rules: RULES_FILE },
    functions: { source: 'functions' },
    emulators: {
      ...Object.fromEntries(Object.entries(others).map(([name, port]) => [name, { host, port }])),
      firestore: { host, port: firestore, websocketPort: websocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(stack.folder, 'firebase.json'), JSON.stringify(config, null, 2));
  await writeFile(path.join(stack.folder, 'functions/.env.local'), `WEB_URL=${webUrl}\n`);
  // The emulator would ask Google's Secret Manager for any secret that is not here.
  await writeFile(path.join(stack.folder, 'functions/.secret.local'), 'RESET_CODE_KEY=demo-key\n');
}

/** Gives the Firebase CLI a home of its own, apart from other stacks and any real account. */
export async function emulatorEnvironment(stack: LocalStack): Promise<Record<string, string>> {
  const home = await temporaryFolder();
  // A message of the day that looks fresh keeps the CLI from fetching one.
  await mkdir(path.join(home, 'configstore'));
  await writeFile(
    path.join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    TMPDIR: home,
    XDG_CONFIG_HOME: home,
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    VSCODE_WEBHOOK_PORT: String(stack.ports.hub),
    // Otherwise discovery takes a random port, which may be another stack's.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // Every concurrent call costs a worker process and its cold start.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? '-Xms64m -XX:+UseSerialGC',
  };
}
