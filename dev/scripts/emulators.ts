import { once } from 'node:events';
import { startEmulators } from '../stack/emulators';
import { testStack } from '../stack/local-stacks';
import { script } from '../stack/script';

script(async () => {
  const output = await startEmulators(testStack, { watch: true });
  console.log('The test emulators are ready, and test runs will use them. Ctrl-C stops them.');
  await once(output, 'close');
});
