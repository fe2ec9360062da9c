import type { MediaType, Tag } from '@quipstash/core/models/meme';

const PLAIN_CONFIDENCE = 0.1;
const LABELS_BY_MEDIA_TYPE: Record<MediaType, string[]> = {
  image: ['picture', 'still image'],
  gif: ['gif', 'animated'],
  video: ['video', 'clip'],
};

/** Three tags that are true of any such file, for a meme that offers little evidence. */
export function getPlainTags(mediaType: MediaType, hasText: boolean): Tag[] {
  return [hasText ? 'caption' : 'wordless', ...LABELS_BY_MEDIA_TYPE[mediaType]].map((label) => ({
    label,
    category: 'topic',
    confidence: PLAIN_CONFIDENCE,
  }));
}
