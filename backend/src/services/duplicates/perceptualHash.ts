import { createHash } from 'node:crypto';

import { median, range, sortBy, sum } from 'es-toolkit';

export const HASH_INPUT_SIDE = 32;
const FREQUENCY_COUNT = 8;
const HASH_BIT_COUNT = FREQUENCY_COUNT ** 2;
/** Firestore allows 30 values in an `array-contains-any` filter. */
const KEY_COUNT = 30;
const KEY_BIT_COUNT = 16;

/** The DCT basis without its constant term, so that the hash ignores overall brightness. */
const COSINES = range(1, FREQUENCY_COUNT + 1).map((frequency) =>
  range(HASH_INPUT_SIDE).map((index) => Math.cos((Math.PI * frequency * (index + 0.5)) / HASH_INPUT_SIDE)),
);

/** A fixed pseudo-random subset of bit indexes for each key. Stored keys depend on it. */
const KEY_BIT_INDEXES = range(KEY_COUNT).map((keyIndex) => {
  const ranks = range(HASH_BIT_COUNT).map((bitIndex) => ({
    bitIndex,
    rank: createHash('sha256').update(`${keyIndex}:${bitIndex}`).digest().readUInt32BE(),
  }));
  return sortBy(ranks, ['rank'])
    .slice(0, KEY_BIT_COUNT)
    .map(({ bitIndex }) => bitIndex);
});

function computeDotProduct(weights: number[], values: ArrayLike<number>): number {
  return sum(weights.map((weight, index) => weight * (values[index] ?? 0)));
}

/** The 64-bit DCT hash of a square of `HASH_INPUT_SIDE` grey pixels, as a string of 0 and 1. */
export function computePerceptualHash(pixels: Uint8Array): string {
  const rows = range(HASH_INPUT_SIDE).map((y) =>
    pixels.subarray(y * HASH_INPUT_SIDE, (y + 1) * HASH_INPUT_SIDE),
  );
  const coefficients = COSINES.flatMap((horizontal) => {
    const rowCoefficients = rows.map((row) => computeDotProduct(horizontal, row));
    return COSINES.map((vertical) => computeDotProduct(vertical, rowCoefficients));
  });
  const threshold = median(coefficients);
  return coefficients.map((coefficient) => (coefficient > threshold ? '1' : '0')).join('');
}

/**
 * Locality-sensitive hashing by bit sampling: hashes that differ in a few bits almost always share a key
 * and unrelated hashes rarely do, so an equality index finds the candidates without a scan.
 */
export function getHashKeys(hash: string): string[] {
  return KEY_BIT_INDEXES.map((bitIndexes, keyIndex) => {
    const bits = bitIndexes.map((bitIndex) => hash[bitIndex]).join('');
    return `${keyIndex}:${Number.parseInt(bits, 2).toString(16)}`;
  });
}
