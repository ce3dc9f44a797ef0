import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { context, type BuildContext } from 'esbuild';
import { dependencies } from './package.json';

/**
 * Writes a deployable package to `outputDirectory`: `entry` bundled with the domain, and a
 * package.json that declares the external dependencies. The caller must dispose of the result.
 */
export async function bundleFunctions(
  entry: string,
  outputDirectory: string,
): Promise<BuildContext> {
  const manifest = { private: true, main: 'index.js', engines: { node: '24' }, dependencies };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  // Keeps onnxruntime-node from downloading CUDA libraries when Cloud Build installs it.
  await copyFile(path.join(__dirname, '../.npmrc'), path.join(outputDirectory, '.npmrc'));

  const bundler = await context({
    entryPoints: [entry],
    outfile: path.join(outputDirectory, manifest.main),
    bundle: true,
    platform: 'node',
    // The oldest Node version that a developer's emulator may run.
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
  await bundler.rebuild();
  return bundler;
}
