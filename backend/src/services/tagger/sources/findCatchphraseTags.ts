import type { Tag } from '@quipstash/core/models/meme';

import type { AnalyzedText } from '../analyzeText';
import { countMatchingCues } from '../cues';
import { findConcept, listCatchphrases } from '../vocabulary';

const CATCHPHRASE_CONFIDENCE = 0.45;

/** The origin and usual mood of the well-known lines that the text quotes. */
export function findCatchphraseTags({ tokens }: AnalyzedText): Tag[] {
  return listCatchphrases()
    .filter(({ cues }) => countMatchingCues(tokens, cues) > 0)
    .flatMap(({ labels }) => labels.flatMap((label) => findConcept(label) ?? []))
    .map(({ label, category }) => ({ label, category, confidence: CATCHPHRASE_CONFIDENCE }));
}
