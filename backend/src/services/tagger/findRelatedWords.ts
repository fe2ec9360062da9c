import type { RelatedWord, Tag } from '@quipstash/core/models/meme';
import { MIN_EXACT_WEIGHT } from '@quipstash/core/search/rankDocuments';
import { STOP_WORDS } from '@quipstash/core/search/stopWords';
import { uniqBy } from 'es-toolkit';

import type { AnalyzedText } from './analyzeText';
import { countMatchingCues, toTokens, type Token } from './cues';
import { findNearestWords } from './findNearestWords';
import { findRespellings } from './findRespellings';
import type { PictureEvidence } from './vision/evidence';
import { findConcept, listWordRules } from './vocabulary';

const MAX_RELATED_WORD_COUNT = 110;
const MIN_WEIGHT = 8;
const MAX_WEIGHT = MIN_EXACT_WEIGHT - 1;
const WEIGHTS = {
  formatShows: 55,
  formatUse: 45,
  detection: 50,
  association: 50,
  wordRule: 33,
  respelling: 45,
  nearest: 30,
};
/** A description of few words gets few nearest words: the more distant ones would be unrelated. */
const NEAREST_WORD_COUNT_PER_TOKEN = 12;

export interface RelatedWordSources {
  description: AnalyzedText;
  /** Including those too uncertain to show. */
  candidateTags: Tag[];
  picture: PictureEvidence;
}

interface WeightedText {
  text: string;
  weight: number;
}

function getAssociations({ label, confidence }: Tag): WeightedText {
  const words = [label, ...(findConcept(label)?.associatedWords ?? [])];
  return { text: words.join(' '), weight: WEIGHTS.association * confidence };
}

function applyWordRules(tokens: Token[]): WeightedText {
  const rules = listWordRules().filter(({ cues }) => countMatchingCues(tokens, cues) > 0);
  return { text: rules.flatMap(({ words }) => words).join(' '), weight: WEIGHTS.wordRule };
}

function findWeightedNearestWords(description: AnalyzedText): WeightedText[] {
  const count = Math.min(MAX_RELATED_WORD_COUNT, NEAREST_WORD_COUNT_PER_TOKEN * description.tokens.length);
  return findNearestWords(description, count).map((text, index) => ({
    text,
    weight: WEIGHTS.nearest - ((WEIGHTS.nearest - MIN_WEIGHT) * index) / count,
  }));
}

/** Words that find the meme offline although it does not contain them, heaviest first. None is in `excludedText`. */
export function findRelatedWords(
  { description, candidateTags, picture: { format, objects, actions } }: RelatedWordSources,
  excludedText: string,
): RelatedWord[] {
  const weightedTexts = [
    { text: format?.shows ?? '', weight: WEIGHTS.formatShows },
    { text: format?.usedFor ?? '', weight: WEIGHTS.formatUse },
    ...[...objects, ...actions].map(({ label, confidence }) => ({
      text: label,
      weight: WEIGHTS.detection * confidence,
    })),
    {
      text: findRespellings(description.tokens.map(({ word }) => word)).join(' '),
      weight: WEIGHTS.respelling,
    },
    ...candidateTags.map(getAssociations),
    applyWordRules(description.tokens),
    ...findWeightedNearestWords(description),
  ];
  const excludedStems = new Set(toTokens(excludedText).map(({ stem }) => stem));
  const wordsByStem = new Map<string, RelatedWord>();
  for (const { text, weight } of weightedTexts) {
    for (const { word, stem } of uniqBy(toTokens(text), (token) => token.stem)) {
      if (excludedStems.has(stem) || STOP_WORDS.includes(word)) continue;
      const relatedWord = wordsByStem.get(stem) ?? { word, weight: 0 };
      // Each further source closes a share of the distance to `MAX_WEIGHT`.
      relatedWord.weight += weight * (1 - relatedWord.weight / MAX_WEIGHT);
      wordsByStem.set(stem, relatedWord);
    }
  }
  return [...wordsByStem.values()]
    .map(({ word, weight }) => ({ word, weight: Math.round(weight) }))
    .filter(({ weight }) => weight >= MIN_WEIGHT)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_RELATED_WORD_COUNT);
}
