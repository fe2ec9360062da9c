import type { KnownFormat } from '../evidence';
import type { Frame } from '../frames';
import { createFormatMatcher } from './createFormatMatcher';
import descriptionsById from './descriptions.json' with { type: 'json' };
import hashesById from './hashes.generated.json' with { type: 'json' };

const matchFormat = createFormatMatcher(hashesById);

/** The known format of the first of `frames` that shows one, or null. */
export async function recognizeFormat(frames: Frame[]): Promise<KnownFormat | null> {
  for (const frame of frames) {
    const id = await matchFormat(frame);
    if (id !== null) return descriptionsById[id];
  }
  return null;
}
