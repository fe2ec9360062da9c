import { maxBy, meanBy, sumBy, uniqBy } from 'es-toolkit';

import type { PatchHash } from './patchHashes';

const MAX_HAMMING_DISTANCE = 13;
const MAX_SCALE_DEVIATION = 0.2;
/** In pixels of the reference. */
const POSITION_TOLERANCE = 3;
/** How far the scale that one pair implies may be off, which includes a stretched copy. */
const SEED_SCALE_TOLERANCE = 0.15;

interface PatchPair {
  reference: PatchHash;
  picture: PatchHash;
}

function countSetBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function findSimilarPairs(referencePatches: PatchHash[], picturePatches: PatchHash[]): PatchPair[] {
  const pairs: PatchPair[] = [];
  for (const reference of referencePatches) {
    for (const picture of picturePatches) {
      const distance =
        countSetBits(reference.highBits ^ picture.highBits) +
        countSetBits(reference.lowBits ^ picture.lowBits);
      if (distance <= MAX_HAMMING_DISTANCE) pairs.push({ reference, picture });
    }
  }
  return pairs;
}

function agreesWithSeed({ reference, picture }: PatchPair, seed: PatchPair): boolean {
  const scale = seed.reference.size / seed.picture.size;
  if (Math.abs((picture.size * scale) / reference.size - 1) > MAX_SCALE_DEVIATION) return false;
  const offsetX = reference.x - seed.reference.x;
  const offsetY = reference.y - seed.reference.y;
  const error = Math.hypot(
    (picture.x - seed.picture.x) * scale - offsetX,
    (picture.y - seed.picture.y) * scale - offsetY,
  );
  return error <= POSITION_TOLERANCE + SEED_SCALE_TOLERANCE * Math.hypot(offsetX, offsetY);
}

/** Fits a scale and an offset along `axis` by least squares, and returns a test of whether a pair obeys them. */
function fitAxis(pairs: PatchPair[], axis: 'x' | 'y'): (pair: PatchPair) => boolean {
  const pictureMean = meanBy(pairs, ({ picture }) => picture[axis]);
  const referenceMean = meanBy(pairs, ({ reference }) => reference[axis]);
  const scale =
    sumBy(
      pairs,
      ({ reference, picture }) => (picture[axis] - pictureMean) * (reference[axis] - referenceMean),
    ) / sumBy(pairs, ({ picture }) => (picture[axis] - pictureMean) ** 2);
  return ({ reference, picture }) =>
    Math.abs((picture[axis] - pictureMean) * scale + referenceMean - reference[axis]) <= POSITION_TOLERANCE;
}

/** The patches of a reference that appear in a picture with the same arrangement. */
export function findAlignedPatches(referencePatches: PatchHash[], picturePatches: PatchHash[]): PatchHash[] {
  const pairs = findSimilarPairs(referencePatches, picturePatches);
  const groups = pairs.map((seed) => pairs.filter((pair) => agreesWithSeed(pair, seed)));
  const group = maxBy(groups, ({ length }) => length) ?? [];
  const aligned = group.filter(fitAxis(group, 'x')).filter(fitAxis(group, 'y'));
  return uniqBy(aligned, ({ reference }) => reference).map(({ reference }) => reference);
}
