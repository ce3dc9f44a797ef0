import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import { dependencies } from './package.json';

/**
 * Fills `folder` with what Cloud Functions needs: one file holding `entry` and the domain, and a
 * package.json naming the rest. The caller watches the result or disposes of it.
 */
export async function bundleFunctions(entry: string, folder: string): Promise<BuildContext> {
  const manifest = { private: true, main: 'index.js', engines: { node: '24' }, dependencies };
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));

  const bundler = await context({
    entryPoints: [entry],
    outfile: path.join(folder, manifest.main),
    bundle: true,
    platform: 'node',
    // The oldest Node that a developer's emulator may run.
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
  await bundler.rebuild();
  return bundler;
}
