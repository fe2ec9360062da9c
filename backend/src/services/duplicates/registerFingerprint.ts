import { MINUTE_MS } from '@quipstash/core/clock';
import { sortBy } from 'es-toolkit';

import type { BackendContext } from '../../context';
import {
  getFingerprints,
  listEarlierCandidates,
  putFingerprint,
  type Fingerprint,
  type RegisteredFingerprint,
} from '../../models/fingerprints';
import { getSyncedCollection } from '../../models/references';
import type { NormalizedMedia } from '../media/normalizeMedia';
import { areDuplicates, measureSketchDistance } from './compareFingerprints';
import { computeFingerprint } from './computeFingerprint';

const MAX_COMPARISON_COUNT = 12;
/** Longer than the timeout of an import task. */
const MAX_COMMIT_DELAY_MS = 10 * MINUTE_MS;

/** The ids of the candidates nearest to `fingerprint`, earliest first. */
async function listNearestMemeIds(
  userId: string,
  memeId: string,
  fingerprint: Fingerprint,
): Promise<string[]> {
  const candidates = await listEarlierCandidates(userId, memeId, fingerprint.hashKeys);
  const distances = candidates.map((candidate, creationIndex) => ({
    memeId: candidate.memeId,
    creationIndex,
    distance: measureSketchDistance(candidate.sketch, fingerprint.sketch),
  }));
  const nearest = sortBy(distances, ['distance', 'creationIndex']).slice(0, MAX_COMPARISON_COUNT);
  return sortBy(nearest, ['creationIndex']).map((candidate) => candidate.memeId);
}

/** True for the fingerprint of an import that failed before it committed its meme. */
async function isOrphaned(
  userId: string,
  { memeId, registeredAt }: RegisteredFingerprint,
  now: number,
): Promise<boolean> {
  const meme = (await getSyncedCollection(userId, 'memes').doc(memeId).get()).data();
  return meme ? meme.deleted : now - registeredAt > MAX_COMMIT_DELAY_MS;
}

/**
 * Stores the fingerprint of a new meme and returns the id of an earlier meme that it duplicates, or null.
 * Each call writes before it reads and considers only earlier writes, so of any number of parallel or
 * repeated calls for identical files exactly one `memeId` is the original.
 */
export async function registerFingerprint(
  { clock }: BackendContext,
  userId: string,
  memeId: string,
  media: NormalizedMedia,
): Promise<string | null> {
  const fingerprint = await computeFingerprint(media);
  await putFingerprint(userId, { ...fingerprint, memeId, registeredAt: clock.now() });
  const nearestMemeIds = await listNearestMemeIds(userId, memeId, fingerprint);
  for (const candidate of await getFingerprints(userId, nearestMemeIds)) {
    if (areDuplicates(fingerprint, candidate) && !(await isOrphaned(userId, candidate, clock.now())))
      return candidate.memeId;
  }
  return null;
}
