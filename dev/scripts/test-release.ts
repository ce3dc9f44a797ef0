import { requireChromium } from '../stack/prerequisites';
import { exportRelease, PLATFORMS } from '../stack/release-build';
import { run, script } from '../stack/script';

script(async () => {
  requireChromium();
  await run('npm', ['run', 'build:functions']);
  await exportRelease(PLATFORMS);
  await run('playwright', ['test', '--config', 'test/release']);
});
