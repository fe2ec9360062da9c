// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { EXACT_FACTOR, STEM_FACTOR, type WordMatch } from './matchQuery';
import { decodePostings, MAX_TERM_WEIGHT, type Posting } from './postings';

/** User tags, confident auto tags, titles and recognized text reach this weight; related words do not. */
export const MIN_EXACT_WEIGHT = 60;
/** A lighter posting is a weak association, which a prefix or a typo must not reach. */
export const MIN_PARTIAL_MATCH_WEIGHT = 35;
const STOP_WORD_DIVISOR = 4;
/** Added to each term's weight sum, so that a term with one weak posting does not count as very rare. */
const RARITY_SMOOTHING_WEIGHT = 400;
/** An inexact hit is dropped when the best hit scores more than this many times higher. */
const MAX_SCORE_RATIO = 5;

export interface SearchHit {
  documentNumber: number;
  score: number;
  /** True when every query word occurs literally in the meme's tags, title or text. */
  isExact: boolean;
}

export interface PostingSource {
  documentCount: number;
  getPostingList(termIndex: number): string;
}

interface WordScore {
  score: number;
  isExact: boolean;
}

/** Inverse document frequency as an integer; a posting counts in proportion to its weight. */
function getRarity(postings: Posting[], documentCount: number): number {
  const weightSum = postings.reduce((sum, posting) => sum + posting.weight, RARITY_SMOOTHING_WEIGHT);
  return Math.round(10 * Math.log(2 + (documentCount * MAX_TERM_WEIGHT) / weightSum));
}

function scoreWord({ termMatches }: WordMatch, source: PostingSource): Map<number, WordScore> {
  const scores = new Map<number, WordScore>();
  for (const { termIndex, factor } of termMatches) {
    const postings = decodePostings(source.getPostingList(termIndex));
    const rarity = getRarity(postings, source.documentCount);
    for (const { documentNumber, weight } of postings) {
      if (factor < STEM_FACTOR && weight < MIN_PARTIAL_MATCH_WEIGHT) continue;
      const previous = scores.get(documentNumber);
      scores.set(documentNumber, {
        score: Math.max(previous?.score ?? 0, weight * factor * rarity),
        isExact: previous?.isExact === true || (factor === EXACT_FACTOR && weight >= MIN_EXACT_WEIGHT),
      });
    }
  }
  return scores;
}

/** Exact hits first, then by score, then newest first. */
export function compareHits(first: SearchHit, second: SearchHit): number {
  return (
    Number(second.isExact) - Number(first.isExact) ||
    second.score - first.score ||
    second.documentNumber - first.documentNumber
  );
}

/** The second half of a look-up: the memes that `wordMatches` find, in rank order. */
export function rankDocuments(wordMatches: WordMatch[], source: PostingSource): SearchHit[] {
  const hasOnlyStopWords = wordMatches.every((match) => match.isStopWord);
  const totals = new Map<number, { score: number; exactCount: number; isHit: boolean }>();
  for (const wordMatch of wordMatches) {
    for (const [documentNumber, { score, isExact }] of scoreWord(wordMatch, source)) {
      const total = totals.get(documentNumber) ?? { score: 0, exactCount: 0, isHit: false };
      total.score += wordMatch.isStopWord ? Math.floor(score / STOP_WORD_DIVISOR) : score;
      total.exactCount += Number(isExact);
      total.isHit ||= hasOnlyStopWords || !wordMatch.isStopWord;
      totals.set(documentNumber, total);
    }
  }

  const hits: SearchHit[] = [];
  for (const [documentNumber, { score, exactCount, isHit }] of totals) {
    if (isHit) hits.push({ documentNumber, score, isExact: exactCount === wordMatches.length });
  }
  const maxScore = hits.reduce((max, hit) => Math.max(max, hit.score), 0);
  return hits.filter((hit) => hit.isExact || hit.score * MAX_SCORE_RATIO >= maxScore).sort(compareHits);
}
