import { createHash } from 'node:crypto';

import sharp from 'sharp';

const GRID_SIZE = 8;

/** A small PNG of colored blocks. Different seeds give pictures that are not duplicates of each other. */
export function renderPattern(seed: number | string, { width = 96, height = 96 } = {}): Promise<Buffer> {
  const pixels = createHash('shake256', { outputLength: GRID_SIZE * GRID_SIZE * 3 })
    .update(String(seed))
    .digest();
  return sharp(pixels, { raw: { width: GRID_SIZE, height: GRID_SIZE, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .png()
    .toBuffer();
}
