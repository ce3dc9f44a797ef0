import { spawnSync } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface, type Interface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { bundleFunctions } from '@/functions/bundle';
import { createMailbox } from '../mailbox';
import { emulatorEnvironment, mirrorRules, writeEmulatorConfig } from './emulator-config';
import { ROOT, type LocalStack } from './local-stacks';
import { isListening, requireFreePorts, requireProgram, waitForFreePort } from './prerequisites';
import { fail, onExit, Problem, start } from './script';
import { PROJECT_ID, urlOf } from './stack';

/**
 * Starts Auth, Firestore and Functions until the script ends, and gives the lines that they print.
 * With `watch`, the functions reload as their source changes; the rules always do.
 */
export async function startEmulators(
  stack: LocalStack,
  { listenOn = stack.host, webUrl = urlOf(stack, 'web'), watch = false } = {},
): Promise<Interface> {
  await checkPrerequisites(stack);
  console.log('Starting the Firebase emulators…');

  const entry = path.join(ROOT, 'dev/functions/index.ts');
  const bundler = await bundleFunctions(entry, path.join(stack.folder, 'functions'));
  onExit(() => bundler.dispose());
  if (watch) await bundler.watch();
  mirrorRules(stack);
  await writeEmulatorConfig(stack, listenOn, webUrl);
  await createMailbox(stack.folder).empty();
  return launch(stack);
}

/** Uses the emulators that `npm run emulators` left running, or else starts them. */
export async function ensureEmulators(stack: LocalStack): Promise<void> {
  if (await isListening(stack.ports.hub)) console.log('Using the emulators already running.');
  else await startEmulators(stack);
}

async function checkPrerequisites({ ports }: LocalStack): Promise<void> {
  // Run, not looked up: macOS has a `java` that only says that there is none.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Problem('Java is missing: the Firestore emulator needs a JDK (see the README).');
  }
  requireProgram(['firebase'], 'The Firebase CLI is missing: npm install -g firebase-tools@14');
  await requireFreePorts(Object.values(ports).filter((port) => port !== ports.web));
}

async function launch(stack: LocalStack): Promise<Interface> {
  // The CLI waits only 4 s for Java to exit, and the next start needs its port.
  onExit(() => waitForFreePort(stack.ports.firestore));
  const { child, exitCode } = start(
    'firebase',
    ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'],
    // Detached, so that Ctrl-C reaches it once, from us: a second signal would orphan Java.
    { cwd: stack.folder, env: await emulatorEnvironment(stack), stdio: 'pipe', detached: true },
  );
  const log = path.join(stack.folder, 'emulators.log');
  const seeLog = `See ${path.relative(ROOT, log)}.`;
  const output = new PassThrough();
  child.stdout?.pipe(output, { end: false });
  child.stderr?.pipe(output, { end: false });
  output.pipe(createWriteStream(log));
  void exitCode.then(() => {
    if (!child.killed) fail(new Problem(`The emulators stopped. ${seeLog}`));
  });

  const lines = createInterface({ input: output });
  return new Promise((resolve, reject) => {
    lines.on('line', (line) => {
      if (line.includes('All emulators ready')) resolve(lines);
      if (line.includes('Failed to load function')) {
        reject(new Problem(`The functions did not load. ${seeLog}`));
      }
    });
  });
}
