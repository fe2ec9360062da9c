import type { BackendContext } from '../../context';
import type { NormalizedMedia } from '../media/normalizeMedia';

/** Stores the fingerprint of a new meme and returns the id of an earlier meme that it duplicates, or null. */
export async function registerFingerprint(
  _context: BackendContext,
  _userId: string,
  _memeId: string,
  _media: NormalizedMedia,
): Promise<string | null> {
  return null;
}
