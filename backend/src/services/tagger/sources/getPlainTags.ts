import type { MediaType, Tag } from '@quipstash/core/models/meme';

import type { PictureEvidence } from '../vision/evidence';
import { isGenericPerson } from './findPictureTags';

const PLAIN_CONFIDENCE = 0.1;
const LABELS_BY_MEDIA_TYPE: Record<MediaType, string[]> = {
  image: ['picture', 'still image'],
  gif: ['gif', 'animated'],
  video: ['video', 'clip'],
};

/** Tags that say little but are true, for a meme that offers little evidence. Most informative first. */
export function getPlainTags(mediaType: MediaType, { objects }: PictureEvidence, hasCaption: boolean): Tag[] {
  const labels = [
    ...(objects.some(isGenericPerson) ? ['person'] : []),
    hasCaption ? 'caption' : 'reaction',
    ...LABELS_BY_MEDIA_TYPE[mediaType],
  ];
  return labels.map((label) => ({ label, category: 'topic', confidence: PLAIN_CONFIDENCE }));
}
