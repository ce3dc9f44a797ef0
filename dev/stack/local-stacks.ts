import path from 'node:path';
import { stackAt, type Stack } from './stack';

export const ROOT = path.resolve(__dirname, '../..');

/** A stack on this computer, with the folder for its bundles, mail and logs. */
export interface LocalStack extends Stack {
  folder: string;
}

function localStack(name: string, webPort: number): LocalStack {
  const offset = Number(process.env.POCKETBACK_PORT_OFFSET ?? 0);
  return { ...stackAt('127.0.0.1', webPort + offset), folder: path.join(ROOT, 'dev/build', name) };
}

// Two stacks, so that tests can run beside `npm run dev` and never touch its data.
export const demoStack = localStack('demo', 8081);
export const testStack = localStack('test', 8061);
