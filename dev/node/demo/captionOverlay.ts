import { createRequire } from 'node:module';

import { CANVAS_WIDTH, type Size } from '@quipstash/core/captions/geometry';
import type { Layer } from '@quipstash/core/models/draft';
import { escape, range } from 'es-toolkit';
import sharp, { type OverlayOptions } from 'sharp';

const { resolve: resolveModule } = createRequire(import.meta.url);

// The two fonts that the maker gives to a template's boxes.
const OUTLINED_FONT = {
  family: 'Anton',
  fontfile: resolveModule('@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf'),
};
const PLAIN_FONT = {
  family: 'Be Vietnam Pro SemiBold',
  fontfile: resolveModule('@expo-google-fonts/be-vietnam-pro/600SemiBold/BeVietnamPro_600SemiBold.ttf'),
};

// These two lengths are relative to the font size.
const OUTLINE_RADIUS = 0.07;
const LINE_HEIGHT = 1.2;

const PANGO_UNITS_PER_PIXEL = 1024;
const OUTLINE_COPY_COUNT = 16;
const SHRINK_FACTOR = 0.93;

function renderText(layer: Layer, color: string, fontPixels: number, maxWidth: number) {
  const { family, fontfile } = layer.stroke ? OUTLINED_FONT : PLAIN_FONT;
  const content = escape(layer.stroke ? layer.text.toUpperCase() : layer.text);
  const lineHeight = Math.round(fontPixels * LINE_HEIGHT * PANGO_UNITS_PER_PIXEL);
  const text = `<span foreground="${color}" line_height="${lineHeight}">${content}</span>`;
  return sharp({
    text: {
      text,
      font: `${family} ${fontPixels}`,
      fontfile,
      width: Math.floor(maxWidth),
      align: 'center',
      rgba: true,
    },
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

/** Shrinks the text until it fits the layer's box. The outline is a ring of copies under the fill. */
async function renderLayer(layer: Layer, picture: Size, fontPixels: number): Promise<OverlayOptions[]> {
  const margin = 2 * OUTLINE_RADIUS * fontPixels;
  const maxWidth = layer.w * picture.width - 2 * margin;
  const { data: fill, info } = await renderText(layer, layer.fill, fontPixels, maxWidth);
  if (info.width > maxWidth || info.height > layer.h * picture.height - 2 * margin) {
    return renderLayer(layer, picture, Math.floor(fontPixels * SHRINK_FACTOR));
  }

  const positionCopy = (input: Buffer, radius: number, angle: number): OverlayOptions => ({
    input,
    raw: { width: info.width, height: info.height, channels: info.channels },
    left: Math.round(layer.x * picture.width - info.width / 2 + radius * Math.cos(angle)),
    top: Math.round(layer.y * picture.height - info.height / 2 + radius * Math.sin(angle)),
  });
  if (!layer.stroke) return [positionCopy(fill, 0, 0)];

  const { data: outline } = await renderText(layer, layer.stroke, fontPixels, maxWidth);
  const outlineCopies = range(OUTLINE_COPY_COUNT).map((index) =>
    positionCopy(outline, OUTLINE_RADIUS * fontPixels, (2 * Math.PI * index) / OUTLINE_COPY_COUNT),
  );
  return [...outlineCopies, positionCopy(fill, 0, 0)];
}

/** A transparent PNG of `layers`, which must have the maker's default styles. */
export async function renderCaptionOverlay(layers: Layer[], { width, height }: Size): Promise<Buffer> {
  const overlays = await Promise.all(
    layers.map((layer) =>
      renderLayer(layer, { width, height }, Math.round((layer.size * width) / CANVAS_WIDTH)),
    ),
  );
  return sharp({ create: { width, height, channels: 4, background: 'transparent' } })
    .composite(overlays.flat())
    .png()
    .toBuffer();
}
