import type { Tag, TagCategory } from '@quipstash/core/models/meme';
import { getStem } from '@quipstash/core/search/tokenize';
import { round, uniqBy } from 'es-toolkit';

const MIN_TAG_COUNT = 3;
const MAX_CONFIDENCE = 0.95;
/** The counts add up to the limit of 12 tags. */
const CATEGORY_LIMITS: { category: TagCategory; maxCount: number; minConfidence: number }[] = [
  { category: 'topic', maxCount: 6, minConfidence: 0.3 },
  { category: 'situation', maxCount: 3, minConfidence: 0.3 },
  { category: 'mood', maxCount: 3, minConfidence: 0.14 },
];

/** One tag per label stem, most confident first. Sources count as independent, so agreement raises a confidence. */
export function combineEvidence(candidates: Tag[]): Tag[] {
  const tagsByStem = new Map<string, Tag>();
  for (const candidate of candidates) {
    const stem = getStem(candidate.label);
    const tag = tagsByStem.get(stem) ?? { ...candidate, confidence: 0 };
    tag.confidence = Math.min(MAX_CONFIDENCE, 1 - (1 - tag.confidence) * (1 - candidate.confidence));
    tagsByStem.set(stem, tag);
  }
  return [...tagsByStem.values()].sort((first, second) => second.confidence - first.confidence);
}

/** Keeps the best `rankedTags` of each category, and pads a short list with `plainTags`. */
export function selectTags(rankedTags: Tag[], plainTags: Tag[]): Tag[] {
  const keptTags = CATEGORY_LIMITS.flatMap(({ category, maxCount, minConfidence }) =>
    rankedTags
      .filter((tag) => tag.category === category && tag.confidence >= minConfidence)
      .slice(0, maxCount),
  );
  return uniqBy([...rankedTags.filter((tag) => keptTags.includes(tag)), ...plainTags], (tag) => tag.label)
    .slice(0, Math.max(MIN_TAG_COUNT, keptTags.length))
    .map((tag) => ({ ...tag, confidence: round(tag.confidence, 2) }));
}
