import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { RELEASE_DIRECTORY, type Platform } from '@/dev/stack/release-build';

// Inspects the output of `exportRelease`.

export const INITIAL_SCRIPT_BUDGET_KB = 600;

type NativePlatform = Exclude<Platform, 'web'>;

interface NativeMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readReleaseFile(relativePath: string): string {
  return readFileSync(path.join(RELEASE_DIRECTORY, relativePath), 'utf8');
}

function readMetadata(platform: NativePlatform): NativeMetadata {
  return JSON.parse(readReleaseFile('metadata.json')).fileMetadata[platform];
}

/** Returns the path of every module in the platform's source maps. */
export function listBundleSources(platform: Platform): string[] {
  const directory = `_expo/static/js/${platform}`;
  return readdirSync(path.join(RELEASE_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readReleaseFile(`${directory}/${fileName}`)).sources);
}

export function isDevelopmentSource(source: string): boolean {
  return /^\/?(dev|test)\//.test(source);
}

export function isUnusedLocale(source: string): boolean {
  return /\/locales?\/(?!en\b)[a-z]{2,3}(-\w+)?\.\w+$/.test(source);
}

export function listFontAssets(platform: NativePlatform): string[] {
  return readMetadata(platform)
    .assets.filter(({ ext }) => /^(ttf|otf|woff2?)$/.test(ext))
    .map((asset) => asset.path);
}

export function getBundleMegabytes(platform: NativePlatform): number {
  return statSync(path.join(RELEASE_DIRECTORY, readMetadata(platform).bundle)).size / 1e6;
}

/** Returns the gzipped size of the scripts that index.html loads. */
export function getInitialScriptKilobytes(): number {
  const scriptPaths = readReleaseFile('index.html').match(/(?<=<script src=")[^"]+/g);
  if (!scriptPaths) throw new Error('index.html has no <script src> element');
  const sizes = scriptPaths.map((scriptPath) => gzipSync(readReleaseFile(scriptPath)).length);
  return sizes.reduce((sum, size) => sum + size) / 1000;
}
