import { RefusalError } from '@quipstash/core/errors';
import { MAX_VIDEO_BYTES } from '@quipstash/core/limits';
import { findLimitViolation, type MediaMeasurements } from '@quipstash/core/mediaLimits';
import { TOO_LARGE_MESSAGE } from '@quipstash/core/models/importJob';

import type { Size } from './mediaFile';

const MEGAPIXEL = 1_000_000;
const MAX_IMAGE_PIXELS = 100 * MEGAPIXEL;
const MAX_FRAME_PIXELS = 4096 * 4096;
const MAX_ANIMATION_FRAME_COUNT = 5000;
/** Three minutes of 240 fps slow motion, with a margin. */
const MAX_VIDEO_FRAME_COUNT = 45_000;
/** The sum over all frames. */
export const MAX_ANIMATION_PIXELS = 1000 * MEGAPIXEL;

export function createUnsupportedRefusal(message: string): RefusalError {
  const detail = 'You can save JPEG, PNG, GIF, WebP, HEIC, AVIF, MP4, MOV and WebM files.';
  return new RefusalError('invalid-argument', message, detail);
}

export function createDamagedRefusal(): RefusalError {
  const detail = 'Download or export it again, then add the new file.';
  return new RefusalError('invalid-argument', 'This file is cut off or damaged', detail);
}

/** The rejection handler for an image decoder, whose errors carry no code. */
export function throwDamagedRefusal(cause: unknown): never {
  throw Object.assign(createDamagedRefusal(), { cause });
}

function assertAtMost(value: number, limit: number, detail: string): void {
  if (value > limit) throw new RefusalError('invalid-argument', TOO_LARGE_MESSAGE, detail);
}

function assertSharedLimits(measurements: MediaMeasurements): void {
  const violation = findLimitViolation(measurements);
  if (violation) throw violation;
}

export function assertFileSize(sizeBytes: number, { isImage = false } = {}): void {
  assertSharedLimits({ sizeBytes, isImage, durationMs: null });
}

export function assertDuration(durationMs: number | null): void {
  assertSharedLimits({ sizeBytes: MAX_VIDEO_BYTES, isImage: false, durationMs });
}

export function assertImageLimits({ width, height }: Size): void {
  const detail = `Pictures can be up to ${MAX_IMAGE_PIXELS / MEGAPIXEL} megapixels.`;
  assertAtMost(width * height, MAX_IMAGE_PIXELS, detail);
}

export function assertAnimationLimits({ width, height }: Size, frameCount: number): void {
  assertAtMost(width * height, MAX_FRAME_PIXELS, 'GIFs can be up to 4K.');
  assertAtMost(
    frameCount,
    MAX_ANIMATION_FRAME_COUNT,
    `GIFs can have up to ${MAX_ANIMATION_FRAME_COUNT} frames.`,
  );
  assertAtMost(
    width * height * frameCount,
    MAX_ANIMATION_PIXELS,
    'This GIF has too many frames for its size.',
  );
}

export function assertVideoLimits({ width, height }: Size, frameCount: number): void {
  assertAtMost(width * height, MAX_FRAME_PIXELS, 'Videos can be up to 4K.');
  assertAtMost(frameCount, MAX_VIDEO_FRAME_COUNT, 'This video has too many frames.');
}
