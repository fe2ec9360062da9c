import { join } from 'node:path';

import sharp from 'sharp';
import { defineWxtModule } from 'wxt/modules';

const ICON_SIZES = [16, 32, 48, 128];

function getIconFileName(size: number): string {
  return `icon-${size}.png`;
}

/** Renders the extension's icons from the app's logo, because Chrome accepts no SVG icon. */
export default defineWxtModule((wxt) => {
  wxt.hook('build:publicAssets', async ({ config }, files) => {
    const logo = sharp(join(config.root, '../frontend/assets/logo.svg'));
    for (const size of ICON_SIZES) {
      const absoluteSrc = join(config.wxtDir, getIconFileName(size));
      await logo.clone().resize(size).toFile(absoluteSrc);
      files.push({ absoluteSrc, relativeDest: getIconFileName(size) });
    }
  });
  wxt.hook('build:manifestGenerated', (_, manifest) => {
    manifest.icons = Object.fromEntries(ICON_SIZES.map((size) => [size, getIconFileName(size)]));
  });
});
