import { readFile } from 'node:fs/promises';

import { getExportSize, MAX_EXPORT_EDGE } from '@quipstash/core/captions/geometry';
import { MAX_IMAGE_BYTES } from '@quipstash/core/limits';
import sharp, { type Sharp } from 'sharp';

import { openImage, readImageHeader } from '../media/openImage';
import type { CaptionTask } from './captionTask';

/** The base's palette is not reused, because it lacks the captions' colors. */
const GIF_OPTIONS = { reuse: false, effort: 2, dither: 0.5, interFrameMaxError: 4 };
const MAX_GIF_ATTEMPT_COUNT = 3;
/** Below the limit, because a GIF's size is only roughly proportional to its area. */
const TARGET_SIZE_FRACTION = 0.8;
const JPEG_QUALITY = 92;

async function compositeOverlay(baseBytes: Buffer, overlayPath: string, maxEdge: number): Promise<Sharp> {
  const size = { ...getExportSize(await readImageHeader(baseBytes), maxEdge), fit: 'fill' } as const;
  const overlay = await sharp(overlayPath).resize(size).toBuffer();
  // sharp stacks an animation's frames vertically, so tiling puts the overlay on each of them.
  return openImage(baseBytes, { animated: true })
    .resize(size)
    .composite([{ input: overlay, tile: true, gravity: 'northwest' }]);
}

/** Keeps the frames, their delays and the loop count. The GIF is scaled down if it would exceed `maxBytes`. */
export async function captionGif(
  { basePath, overlayPath, outputPath, timeoutMs }: CaptionTask,
  maxBytes = MAX_IMAGE_BYTES,
): Promise<void> {
  const baseBytes = await readFile(basePath);
  const seconds = Math.ceil(timeoutMs / 1000 / MAX_GIF_ATTEMPT_COUNT);
  let maxEdge = MAX_EXPORT_EDGE;
  for (let attemptIndex = 0; attemptIndex < MAX_GIF_ATTEMPT_COUNT; attemptIndex++) {
    const animation = await compositeOverlay(baseBytes, overlayPath, maxEdge);
    const {
      size,
      width,
      height,
      pageHeight = height,
    } = await animation.gif(GIF_OPTIONS).timeout({ seconds }).toFile(outputPath);
    if (size <= maxBytes) return;
    maxEdge = Math.max(width, pageHeight) * Math.sqrt((TARGET_SIZE_FRACTION * maxBytes) / size);
  }
  throw new Error(`The captioned GIF exceeds maxBytes ${maxBytes} after ${MAX_GIF_ATTEMPT_COUNT} attempts`);
}

/** Writes a JPEG. */
export async function captionStill({
  basePath,
  overlayPath,
  outputPath,
}: Omit<CaptionTask, 'timeoutMs'>): Promise<void> {
  const image = await compositeOverlay(await readFile(basePath), overlayPath, MAX_EXPORT_EDGE);
  await image.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY }).toFile(outputPath);
}
