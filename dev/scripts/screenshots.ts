import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { type Browser, chromium } from '@playwright/test';
import sharp from 'sharp';

import playwrightConfig from '@/playwright.config';
import { SignInPage } from '@/test/e2e/pages/sign-in';

import { closeConnections } from '../client/connections';
import { seedDemo } from '../demo/seed';
import { startEmulators } from '../stack/emulators';
import { demoStack, ROOT } from '../stack/local-stacks';
import { onExit, script } from '../stack/script';
import { urlOf } from '../stack/stack';
import { serveWebBuild } from '../stack/web-build';
import { openView, type Staff, type View } from '../views/view';
import { VIEWS, WIDE_VIEWS } from '../views/views';

const OUTPUT_DIRECTORY = path.join(ROOT, 'docs/images');
const PHONE = { width: 390, height: 844 };
const DESKTOP = { width: 1280, height: 800 };
const SCALE = 1.5;
const MARGIN = 24;
const CORNER_RADIUS = 30;
const BACKGROUND_COLOR = '#D9D1C7';
/** Time for thumbnails to download and for animations to end. */
const RENDER_DELAY_MS = 3000;

interface Capture {
  user: keyof Staff;
  view: View;
  colorScheme?: 'light' | 'dark';
}

interface Image {
  viewport: typeof PHONE;
  /** Laid out from left to right. */
  captures: Capture[];
}

const IMAGES: Record<string, Image> = {
  overview: {
    viewport: PHONE,
    captures: [
      { user: 'employee', view: VIEWS.employee.home },
      { user: 'employee', view: VIEWS.employee.resubmit },
      { user: 'manager', view: VIEWS.manager.review },
      { user: 'finance', view: VIEWS.finance.dashboard, colorScheme: 'dark' },
    ],
  },
  admin: {
    viewport: PHONE,
    captures: [
      { user: 'admin', view: VIEWS.admin.members },
      { user: 'admin', view: VIEWS.admin.member },
      { user: 'admin', view: VIEWS.admin.workflows },
      { user: 'admin', view: VIEWS.admin.adminLog },
    ],
  },
  wide: { viewport: DESKTOP, captures: [{ user: 'manager', view: WIDE_VIEWS.manager.review }] },
};

async function captureView(
  browser: Browser,
  staff: Staff,
  { user, view, ...options }: Capture & Pick<Image, 'viewport'>,
): Promise<Buffer> {
  const page = await browser.newPage({
    ...options,
    baseURL: urlOf(demoStack, 'web'),
    deviceScaleFactor: SCALE,
    locale: 'en-US',
  });
  await page.goto('/sign-in');
  await new SignInPage(page).signIn(staff[user]);
  await page.waitForURL('/');
  await openView(page, view, staff);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const screenshot = await page.screenshot();
  await page.close();
  return screenshot;
}

async function writeImage(name: string, screenshots: Buffer[]): Promise<void> {
  const { width, height } = await sharp(screenshots[0]).metadata();
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  );
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: cornerMask, blend: 'dest-in' }])
        .toBuffer(),
      left: MARGIN + index * (width + MARGIN),
      top: MARGIN,
    })),
  );
  const size = { width: MARGIN + layers.length * (width + MARGIN), height: height + 2 * MARGIN };
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await sharp({ create: { ...size, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .png({ palette: true })
    .toFile(outputPath);
  console.log(`Wrote ${path.relative(ROOT, outputPath)}`);
}

script(async () => {
  await Promise.all([startEmulators(demoStack), serveWebBuild(demoStack)]);
  onExit(closeConnections);
  const { dana, omar, farah, ada } = await seedDemo(demoStack);
  const staff = { employee: dana, manager: omar, finance: farah, admin: ada };
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  onExit(() => browser.close());

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, { viewport, captures }] of Object.entries(IMAGES)) {
    const screenshots: Buffer[] = [];
    for (const capture of captures) {
      screenshots.push(await captureView(browser, staff, { ...capture, viewport }));
    }
    await writeImage(name, screenshots);
  }
});
