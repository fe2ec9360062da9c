import type { Tag, TagCategory } from '@quipstash/core/models/meme';

import type { KnownFormat, PictureEvidence, ScoredLabel } from '../vision/evidence';

const FORMAT_CONFIDENCES = { name: 0.9, topic: 0.55, situation: 0.6, mood: 0.45 };
/** Under a caption, a face is often ironic. */
const CAPTIONED_EXPRESSION_FACTOR = 0.25;
/** A meme with a caption has enough other evidence to do without doubtful detections. */
const MIN_CAPTIONED_CONFIDENCE = 0.5;
/** True of so many memes that they are search terms, not tags. */
const GENERIC_PERSON_LABELS = ['person', 'man', 'woman'];
/** Seldom what a meme is about. */
const PROP_LABELS = ['tie', 'bottle', 'cup', 'chair'];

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

export function isGenericPerson({ label }: ScoredLabel): boolean {
  return GENERIC_PERSON_LABELS.includes(label);
}

/** What the known format, the objects, the gestures and the faces say. */
export function findPictureTags(
  { format, objects, actions, expressions }: PictureEvidence,
  hasCaption: boolean,
): Tag[] {
  const isReliable = ({ confidence }: ScoredLabel) => !hasCaption || confidence >= MIN_CAPTIONED_CONFIDENCE;
  return [
    ...(format ? getFormatTags(format) : []),
    ...toScoredTags(
      objects.filter(
        (object) => isReliable(object) && !isGenericPerson(object) && !PROP_LABELS.includes(object.label),
      ),
      'topic',
    ),
    ...toScoredTags(actions.filter(isReliable), 'situation'),
    ...toScoredTags(expressions, 'mood', hasCaption ? CAPTIONED_EXPRESSION_FACTOR : 1),
  ];
}
