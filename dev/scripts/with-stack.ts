import { ensureEmulators } from '../stack/emulators';
import { testStack } from '../stack/local-stacks';
import { requireChromium } from '../stack/prerequisites';
import { Problem, script, start } from '../stack/script';
import { serveWebBuild } from '../stack/web-build';

script(async () => {
  const web = process.argv[2] === '--web';
  const [command, ...args] = process.argv.slice(web ? 3 : 2);
  if (!command) throw new Problem('Usage: with-stack.ts [--web] <command> [arguments]');
  if (web) requireChromium();

  await Promise.all([ensureEmulators(testStack), web && serveWebBuild(testStack)]);
  return start(command, args).exitCode;
});
