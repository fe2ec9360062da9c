import type { Tag } from '@quipstash/core/models/meme';
import { sumBy, zip } from 'es-toolkit';

import type { AnalyzedText } from '../analyzeText';
import { countAffirmedCues } from '../cues';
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

function findCuedMoods({ tokens }: AnalyzedText): Tag[] {
  return listConcepts()
    .filter(({ category }) => category === 'mood')
    .map(({ label, category, cues }) => ({
      label,
      category,
      confidence: 1 - (1 - CUE_CONFIDENCE) ** countAffirmedCues(tokens, cues),
    }));
}

/** The moods that the text's phrases signal, and those whose example captions it resembles. */
export function findMoodTags(text: AnalyzedText): Tag[] {
  return [...findCuedMoods(text), ...classifyMoods(text)];
}
