import type { Tag } from '@quipstash/core/models/meme';
import { sumBy, zip } from 'es-toolkit';

import type { AnalyzedText } from '../analyzeText';
import { countAffirmedCues, countMatchingCues } from '../cues';
import { countKnownWords } from '../lexicon';
import { loadTaggerModel } from '../model';
import { computeDotProduct } from '../vectorMath';
import { listConcepts } from '../vocabulary';

const CUE_CONFIDENCE = 0.3;
const SOFTMAX_SCALE = 5;
/** Common moods have more examples. Below 1, they do not end up on every meme. */
const PRIOR_EXPONENT = 0.8;
/** Turns the probability of being the main mood into that of being one of the moods. */
const MEAN_MOOD_COUNT = 1.8;
const MAX_CLASSIFIER_CONFIDENCE = 0.6;
/** A shorter text says proportionally less about the mood. */
const RELIABLE_WORD_COUNT = 4;

function classifyMoods({ text, sentenceVector }: AnalyzedText): Tag[] {
  const { moods, moodVectors } = loadTaggerModel();
  const scoredMoods = zip(moods, moodVectors).map(([{ label, exampleCount }, vector]) => ({
    label,
    odds:
      exampleCount ** PRIOR_EXPONENT * Math.exp(SOFTMAX_SCALE * computeDotProduct(sentenceVector, vector)),
  }));
  const reliability = Math.min(1, countKnownWords(text) / RELIABLE_WORD_COUNT);
  const factor = (reliability * MEAN_MOOD_COUNT) / sumBy(scoredMoods, ({ odds }) => odds);
  return scoredMoods.map(({ label, odds }) => ({
    label,
    category: 'mood',
    confidence: Math.min(MAX_CLASSIFIER_CONFIDENCE, odds * factor),
  }));
}

/** The moods that the text's phrases signal, and those whose example captions it resembles. */
export function findMoodTags(text: AnalyzedText): Tag[] {
  const matches = listConcepts()
    .filter(({ category, cues }) => category === 'mood' && countMatchingCues(text.tokens, cues) > 0)
    .map(({ label, cues }) => ({ label, affirmedCount: countAffirmedCues(text.tokens, cues) }));
  const cuedTags = matches.map(({ label, affirmedCount }): Tag => ({
    label,
    category: 'mood',
    confidence: 1 - (1 - CUE_CONFIDENCE) ** affirmedCount,
  }));
  // The classifier would take "not happy" for "happy".
  const negatedLabels = matches.filter(({ affirmedCount }) => affirmedCount === 0).map(({ label }) => label);
  return [...cuedTags, ...classifyMoods(text)].filter(({ label }) => !negatedLabels.includes(label));
}
