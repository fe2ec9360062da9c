import type { Fingerprint } from '../../models/fingerprints';

export const FRAME_SIDE = 128;
const BLOCK_SIDE = 4;
/** Grey levels that compression may add to a pixel. */
const NOISE_LEVEL = 6;
/** The highest mean difference, in grey levels beyond noise, that any block of a copy may have. */
const MAX_BLOCK_DIFFERENCE = 0.5;
const MAX_ASPECT_RATIO_CHANGE = 0.03;
/** Re-encoding pads the audio or drops a frame. */
const MAX_DURATION_DIFFERENCE_MS = 300;

/** How far `value` lies outside the values that `pixels` takes within half a pixel of (`x`, `y`). */
function measurePixelDifference(value: number, pixels: Uint8Array, x: number, y: number): number {
  const center = pixels[y * FRAME_SIDE + x] ?? 0;
  let min = center;
  let max = center;
  for (let row = Math.max(0, y - 1); row <= Math.min(FRAME_SIDE - 1, y + 1); row++) {
    for (let column = Math.max(0, x - 1); column <= Math.min(FRAME_SIDE - 1, x + 1); column++) {
      const midpoint = (center + (pixels[row * FRAME_SIDE + column] ?? 0)) / 2;
      min = Math.min(min, midpoint);
      max = Math.max(max, midpoint);
    }
  }
  return Math.max(0, min - value, value - max);
}

function measureBlockDifference(first: Uint8Array, second: Uint8Array, left: number, top: number): number {
  let total = 0;
  for (let y = top; y < top + BLOCK_SIDE; y++) {
    for (let x = left; x < left + BLOCK_SIDE; x++) {
      const offset = y * FRAME_SIDE + x;
      // The Birchfield-Tomasi dissimilarity, which is insensitive to resampling.
      const difference = Math.min(
        measurePixelDifference(first[offset] ?? 0, second, x, y),
        measurePixelDifference(second[offset] ?? 0, first, x, y),
      );
      total += Math.max(0, difference - NOISE_LEVEL);
    }
  }
  return total / BLOCK_SIDE ** 2;
}

/** The difference of the worst block: a changed caption is a large local difference and a small average one. */
export function measureFrameDifference(first: Uint8Array, second: Uint8Array): number {
  let maxDifference = 0;
  for (let top = 0; top < FRAME_SIDE; top += BLOCK_SIDE) {
    for (let left = 0; left < FRAME_SIDE; left += BLOCK_SIDE)
      maxDifference = Math.max(maxDifference, measureBlockDifference(first, second, left, top));
  }
  return maxDifference;
}

/** The sum of squared differences; it orders candidates and decides nothing. */
export function measureSketchDistance(first: Uint8Array, second: Uint8Array): number {
  return first.reduce((total, value, index) => total + (value - (second[index] ?? 0)) ** 2, 0);
}

function haveSameDuration(first: Fingerprint, second: Fingerprint): boolean {
  if (first.durationMs === null || second.durationMs === null) return first.durationMs === second.durationMs;
  return Math.abs(first.durationMs - second.durationMs) <= MAX_DURATION_DIFFERENCE_MS;
}

/** True when the shapes and durations agree, and so do the frames at every time that both have sampled. */
export function areDuplicates(first: Fingerprint, second: Fingerprint): boolean {
  return (
    Math.abs(Math.log(first.aspectRatio / second.aspectRatio)) <= MAX_ASPECT_RATIO_CHANGE &&
    haveSameDuration(first, second) &&
    first.frames.every(({ timeMs, pixels }) => {
      const counterpart = second.frames.find((frame) => frame.timeMs === timeMs);
      return !counterpart || measureFrameDifference(pixels, counterpart.pixels) <= MAX_BLOCK_DIFFERENCE;
    })
  );
}
