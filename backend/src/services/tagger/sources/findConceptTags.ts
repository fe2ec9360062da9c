import type { Tag } from '@quipstash/core/models/meme';
import { maxBy, once } from 'es-toolkit';

import type { AnalyzedText } from '../analyzeText';
import { countMatchingCues } from '../cues';
import { computeWordMean } from '../lexicon';
import { computeDotProduct } from '../vectorMath';
import { listConcepts } from '../vocabulary';

/** The confidence of one cue in a text that is otherwise unrelated to the concept. */
const CUE_CONFIDENCE = 0.35;
const MIN_UNCUED_SIMILARITY = 0.6;
const UNCUED_CONFIDENCE = 0.4;

const listConceptsWithVectors = once(() =>
  listConcepts()
    .filter(({ category }) => category !== 'mood')
    .map((concept) => ({
      ...concept,
      vector: computeWordMean([concept.label, ...concept.associatedWords].join(' ')),
    })),
);

/** The topics and situations whose cues occur in the text or, failing that, a topic very close to its words. */
export function findConceptTags({ tokens, wordMean }: AnalyzedText): Tag[] {
  const matches = listConceptsWithVectors().map(({ label, category, cues, vector }) => ({
    label,
    category,
    cueCount: countMatchingCues(tokens, cues),
    similarity: Math.max(0, computeDotProduct(wordMean, vector)),
  }));
  const cuedTags = matches
    .filter(({ cueCount }) => cueCount > 0)
    .map(({ label, category, cueCount, similarity }) => ({
      label,
      category,
      confidence: 1 - (1 - CUE_CONFIDENCE) ** cueCount * (1 - similarity),
    }));
  if (cuedTags.length > 0) return cuedTags;

  const closestTopic = maxBy(
    matches.filter(({ category, similarity }) => category === 'topic' && similarity >= MIN_UNCUED_SIMILARITY),
    ({ similarity }) => similarity,
  );
  return closestTopic
    ? [{ label: closestTopic.label, category: 'topic', confidence: UNCUED_CONFIDENCE }]
    : [];
}
