import type { Size } from '@quipstash/core/captions/geometry';
import { createAddedLayer } from '@quipstash/core/captions/newLayers';
import type { Layer } from '@quipstash/core/models/draft';
import sharp from 'sharp';

const CHANNEL_COUNT = 4;
const MIN_OPAQUE_ALPHA = 128;

export function createLayer(fields: Partial<Layer> = {}): Layer {
  return { ...createAddedLayer([]), text: 'Caption', ...fields };
}

/** Counts the opaque pixels of `image` that have `color` (#RRGGBB), and bounds them in fractions of its size. */
export async function findColor(image: Uint8Array, color: string, tolerance = 20) {
  const expected = Buffer.from(color.slice(1), 'hex');
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const region = { pixelCount: 0, left: 1, top: 1, right: 0, bottom: 0 };
  for (let pixelIndex = 0; pixelIndex < info.width * info.height; pixelIndex++) {
    const offset = pixelIndex * CHANNEL_COUNT;
    if (data.readUint8(offset + 3) < MIN_OPAQUE_ALPHA) continue;
    if (expected.some((value, channel) => Math.abs(data.readUint8(offset + channel) - value) > tolerance))
      continue;
    const x = (pixelIndex % info.width) / info.width;
    const y = Math.floor(pixelIndex / info.width) / info.height;
    region.pixelCount += 1;
    region.left = Math.min(region.left, x);
    region.right = Math.max(region.right, x);
    region.top = Math.min(region.top, y);
    region.bottom = Math.max(region.bottom, y);
  }
  return { ...region, centerX: (region.left + region.right) / 2, centerY: (region.top + region.bottom) / 2 };
}

export const OVERLAY_COLOR = '#22C55E';

/** A transparent PNG whose top quarter has `OVERLAY_COLOR`. */
export function renderOverlay({ width, height }: Size): Promise<Buffer> {
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="25%" fill="${OVERLAY_COLOR}"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
