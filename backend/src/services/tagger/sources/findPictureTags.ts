import type { Tag, TagCategory } from '@quipstash/core/models/meme';

import type { KnownFormat, PictureEvidence, ScoredLabel } from '../vision/evidence';

const FORMAT_CONFIDENCES = { name: 0.9, topic: 0.55, situation: 0.6, mood: 0.45 };
/** Under a caption, a face is often ironic. */
const CAPTIONED_EXPRESSION_FACTOR = 0.3;

function getFormatTags({ name, topics, situations, moods }: KnownFormat): Tag[] {
  const toTags = (labels: string[], category: 'topic' | 'situation' | 'mood') =>
    labels.map((label) => ({ label, category, confidence: FORMAT_CONFIDENCES[category] }));
  return [
    { label: name.toLowerCase(), category: 'topic', confidence: FORMAT_CONFIDENCES.name },
    ...toTags(topics, 'topic'),
    ...toTags(situations, 'situation'),
    ...toTags(moods, 'mood'),
  ];
}

function toScoredTags(labels: ScoredLabel[], category: TagCategory, factor = 1): Tag[] {
  return labels.map(({ label, confidence }) => ({ label, category, confidence: confidence * factor }));
}

/** What the known format, the objects, the gestures and the faces say. */
export function findPictureTags({ text, format, objects, actions, expressions }: PictureEvidence): Tag[] {
  return [
    ...(format ? getFormatTags(format) : []),
    ...toScoredTags(objects, 'topic'),
    ...toScoredTags(actions, 'situation'),
    ...toScoredTags(expressions, 'mood', text === '' ? 1 : CAPTIONED_EXPRESSION_FACTOR),
  ];
}
