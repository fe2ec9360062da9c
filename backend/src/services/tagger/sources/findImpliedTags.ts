import type { Tag } from '@quipstash/core/models/meme';

import { findConcept } from '../vocabulary';

const BROADER_TOPIC_FACTOR = 0.7;
const USUAL_MOOD_FACTOR = 0.2;

/** The broader topics of the topics in `tags`, and the usual moods of the situations. */
export function findImpliedTags(tags: Tag[]): Tag[] {
  return tags.flatMap((tag) => {
    const concept = findConcept(tag.label);
    const impliedTags = (concept?.impliedLabels ?? []).map((label): Tag =>
      concept?.category === 'topic'
        ? { label, category: 'topic', confidence: tag.confidence * BROADER_TOPIC_FACTOR }
        : { label, category: 'mood', confidence: tag.confidence * USUAL_MOOD_FACTOR },
    );
    return [...impliedTags, ...findImpliedTags(impliedTags)];
  });
}
