import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from '../stack/local-stacks';
import { script } from '../stack/script';

const ASSETS = path.join(ROOT, 'assets');
const NAVY = '#16294A';

/** `mark` is the logo's width in pixels. Android crops an adaptive icon and a splash to a circle. */
const PICTURES = [
  { name: 'icon.png', size: 1024, mark: 660, ground: NAVY },
  { name: 'favicon.png', size: 48, mark: 38, ground: NAVY },
  { name: 'adaptive-icon.png', size: 1024, mark: 460 },
  { name: 'splash.png', size: 1024, mark: 760 },
];

script(async () => {
  for (const { name, size, mark, ground } of PICTURES) {
    await sharp(path.join(ASSETS, 'logo.svg'))
      .resize(mark)
      .flatten(ground ? { background: ground } : false)
      .extend({ ...margins((size - mark) / 2), background: ground ?? 'transparent' })
      .png({ compressionLevel: 9 })
      .toFile(path.join(ASSETS, name));
  }
});

function margins(width: number): Record<'top' | 'right' | 'bottom' | 'left', number> {
  return { top: width, right: width, bottom: width, left: width };
}
