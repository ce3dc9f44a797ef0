import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';
import { ROOT } from '@/dev/stack/local-stacks';

const FOLDER = path.join(ROOT, 'dev/build/screenshots');
const GAP = 16;

/** Saves the page four ways side by side: 390 and 320 points wide, light and dark. */
export async function screenshot(page: Page, name: string, { height = 844 } = {}): Promise<void> {
  const viewport = page.viewportSize();
  const shots: OverlayOptions[] = [];
  let left = 0;
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const width of [390, 320]) {
      await page.setViewportSize({ width, height });
      shots.push({ input: await settledPicture(page), left, top: 0 });
      left += width + GAP;
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  if (viewport) await page.setViewportSize(viewport);

  await mkdir(FOLDER, { recursive: true });
  await sharp({ create: { width: left - GAP, height, channels: 3, background: 'gray' } })
    .composite(shots)
    .toFile(path.join(FOLDER, `${name}.png`));
}

/** The page once it looks the same twice running, or as it is if it never stops moving. */
async function settledPicture(page: Page): Promise<Buffer> {
  let picture = await page.screenshot();
  for (let tries = 0; tries < 10; tries += 1) {
    const previous = picture;
    picture = await page.screenshot();
    if (picture.equals(previous)) break;
  }
  return picture;
}
