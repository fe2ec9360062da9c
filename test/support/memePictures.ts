import { createRequire } from 'node:module';

import { escape } from 'es-toolkit';
import sharp, { type OverlayOptions } from 'sharp';

import { createRandom } from './random';

const SHAPE_COUNT = 120;
const OUTLINE_WIDTH = 2;

const { resolve } = createRequire(import.meta.url);
const CAPTION_FONT = {
  family: 'Anton',
  path: resolve('@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf'),
};
const PLAIN_FONT = {
  family: 'Be Vietnam Pro',
  path: resolve('@expo-google-fonts/be-vietnam-pro/400Regular/BeVietnamPro_400Regular.ttf'),
};

/** A PNG of overlapping soft shapes, as a stand-in for a photograph. */
export function renderScene(seed: number, width = 720, height = 720): Promise<Buffer> {
  const { nextInteger } = createRandom(seed);
  const shapes = Array.from({ length: SHAPE_COUNT }, () => {
    const transform = `translate(${nextInteger(width)} ${nextInteger(height)}) rotate(${nextInteger(180)})`;
    const fill = `hsl(${nextInteger(360)}, 35%, ${15 + nextInteger(65)}%)`;
    return `<ellipse rx="${10 + nextInteger(110)}" ry="${10 + nextInteger(50)}" transform="${transform}" fill="${fill}"/>`;
  });
  return sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes.join('')}</svg>`))
    .flatten({ background: 'grey' })
    .blur(2)
    .png()
    .toBuffer();
}

export function renderBlankPage(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

/** A transparent PNG of `text`, wrapped at `width`. */
export function renderText(
  text: string,
  { size = 32, width = 660, color = 'black', font = PLAIN_FONT } = {},
): Promise<Buffer> {
  const markup = `<span foreground="${color}">${escape(text)}</span>`;
  return sharp({
    text: {
      text: markup,
      font: `${font.family} ${size}`,
      fontfile: font.path,
      width,
      align: 'center',
      rgba: true,
    },
  })
    .extend({ top: 12, bottom: 12, left: 12, right: 12, background: 'transparent' })
    .png()
    .toBuffer();
}

/** A transparent PNG of `text` in the classic caption style: white capitals with a black outline. */
export async function renderCaption(text: string, size = 52): Promise<Buffer> {
  const renderInColor = (color: string) =>
    renderText(text.toUpperCase(), { size, color, font: CAPTION_FONT });
  const outline = await renderInColor('black');
  const offsets = [-OUTLINE_WIDTH, 0, OUTLINE_WIDTH];
  const outlineLayers = offsets.flatMap((top) => offsets.map((left) => ({ input: outline, top, left })));
  return sharp(outline)
    .composite([...outlineLayers, { input: await renderInColor('white') }])
    .toBuffer();
}

/** A JPEG of `layers` over `background`. */
export function composeMeme(background: Buffer, layers: OverlayOptions[]): Promise<Buffer> {
  return sharp(background).composite(layers).jpeg({ quality: 70 }).toBuffer();
}

export async function addCaptions(picture: Buffer, topText: string, bottomText: string): Promise<Buffer> {
  return composeMeme(picture, [
    { input: await renderCaption(topText), gravity: 'north' },
    { input: await renderCaption(bottomText), gravity: 'south' },
  ]);
}

export async function addCaptionBar(picture: Buffer, text: string): Promise<Buffer> {
  const extended = await sharp(picture).extend({ top: 180, background: 'white' }).toBuffer();
  return composeMeme(extended, [{ input: await renderText(text), gravity: 'north' }]);
}

export function rotateLayer(layer: Buffer, degrees: number): Promise<Buffer> {
  return sharp(layer).rotate(degrees, { background: 'transparent' }).toBuffer();
}
