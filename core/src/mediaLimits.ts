import { MINUTE_MS } from './clock';
import { RefusalError } from './errors';
import { MAX_IMAGE_BYTES, MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_MS, MEGABYTE } from './limits';
import { EMPTY_FILE_MESSAGE, TOO_LARGE_MESSAGE } from './models/importJob';

/** A three-minute recording is often a few frames longer than three minutes. */
const DURATION_TOLERANCE_MS = 500;

export interface MediaMeasurements {
  sizeBytes: number;
  /** False for a video, and when the type is not known yet. */
  isImage: boolean;
  durationMs: number | null;
}

/** The refusal for media outside the size and duration limits, or null. */
export function findLimitViolation({
  sizeBytes,
  isImage,
  durationMs,
}: MediaMeasurements): RefusalError | null {
  if (sizeBytes === 0) return new RefusalError('invalid-argument', EMPTY_FILE_MESSAGE);
  if (isImage && sizeBytes > MAX_IMAGE_BYTES) {
    return new RefusalError(
      'invalid-argument',
      TOO_LARGE_MESSAGE,
      `Pictures and GIFs can be up to ${MAX_IMAGE_BYTES / MEGABYTE} MB.`,
    );
  }
  if (sizeBytes > MAX_VIDEO_BYTES || (durationMs ?? 0) > MAX_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) {
    const detail = `Videos can be up to ${MAX_VIDEO_BYTES / MEGABYTE} MB and ${MAX_VIDEO_DURATION_MS / MINUTE_MS} minutes.`;
    return new RefusalError('invalid-argument', TOO_LARGE_MESSAGE, detail);
  }
  return null;
}

/** The first three bytes of JPEG, PNG, GIF and WebP (RIFF) files. */
const IMAGE_SIGNATURES = ['\xff\xd8\xff', '\x89PN', 'GIF', 'RIF'];
export const SIGNATURE_LENGTH = 3;

export function hasImageSignature(firstBytes: Uint8Array): boolean {
  return IMAGE_SIGNATURES.includes(String.fromCharCode(...firstBytes.subarray(0, SIGNATURE_LENGTH)));
}
