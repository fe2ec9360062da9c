import { maxBy } from 'es-toolkit';

import type { Frame } from '../frames';
import { findAlignedPatches } from './alignPatches';
import { decodeFormatHash } from './formatHashes';
import { hashPatches, type PatchHash } from './patchHashes';

/** Larger than a reference, because caption bars and other panels take part of a meme's area. */
const PICTURE_AREA = 400 ** 2;
const MAX_PICTURE_PATCH_COUNT = 600;
/** Twice the most that unrelated pictures reached. */
const MIN_ALIGNED_COUNT = 6;
/** Rejects a collage that borrows one face from a format. */
const MIN_COVERAGE = 1 / 8;

function measureBoundingArea(patches: PatchHash[]): number {
  const measureSpan = (values: number[]) => Math.max(...values) - Math.min(...values);
  return measureSpan(patches.map(({ x }) => x)) * measureSpan(patches.map(({ y }) => y));
}

/** Returns a function that finds which format of `hashesById` a frame shows, and gives its ID or null. */
export function createFormatMatcher<Id extends string>(
  hashesById: Record<Id, string>,
): (frame: Frame) => Promise<Id | null> {
  const references = (Object.keys(hashesById) as Id[]).map((id) => ({
    id,
    patches: decodeFormatHash(hashesById[id]),
  }));
  return async (frame) => {
    const picturePatches = await hashPatches(frame, PICTURE_AREA, MAX_PICTURE_PATCH_COUNT);
    const matches = references
      .map(({ id, patches }) => ({ id, patches, aligned: findAlignedPatches(patches, picturePatches) }))
      .filter(({ aligned }) => aligned.length >= MIN_ALIGNED_COUNT)
      .filter(
        ({ patches, aligned }) => measureBoundingArea(aligned) >= MIN_COVERAGE * measureBoundingArea(patches),
      );
    return maxBy(matches, ({ aligned }) => aligned.length)?.id ?? null;
  };
}
