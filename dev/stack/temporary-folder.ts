import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onExit } from './script';

/** A folder outside the project that goes when the script ends. */
export async function temporaryFolder(): Promise<string> {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'pocketback-'));
  onExit(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
