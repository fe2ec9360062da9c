import { createRequire } from 'node:module';

import { escape } from 'es-toolkit';
import sharp from 'sharp';

const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/be-vietnam-pro/700Bold/BeVietnamPro_700Bold.ttf',
);
const MARGIN = 60;

/** A PNG of white text on a plain background. */
export async function renderCaptionCard(
  caption: string,
  { background = '#6D28D9', width = 720, height = 540 } = {},
): Promise<Buffer> {
  const text = {
    text: `<span foreground="white">${escape(caption)}</span>`,
    font: 'Be Vietnam Pro Bold',
    fontfile: FONT_PATH,
    width: width - 2 * MARGIN,
    height: height - 3 * MARGIN,
    align: 'center',
    rgba: true,
  } as const;
  return sharp({ create: { width, height, channels: 3, background } })
    .composite([{ input: { text } }])
    .png()
    .toBuffer();
}
