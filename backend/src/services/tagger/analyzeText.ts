import { normalizeWhitespace } from '@quipstash/core/models/fields';
import { deburr } from 'es-toolkit';

import { toTokens, type Token } from './cues';
import { embedTexts, SENTENCE_DIMENSION_COUNT } from './embedding';
import { computeWordMean } from './lexicon';
import { loadTaggerModel } from './model';
import { addScaledVector, centerVector, computeDotProduct, normalizeVector, type Vector } from './vectorMath';

/** The encoder reads at most 128 word pieces. */
const MAX_EMBEDDED_LENGTH = 600;

export interface AnalyzedText {
  text: string;
  tokens: Token[];
  /** Centered; zero when the text has no Latin word. */
  sentenceVector: Vector;
  wordMean: Vector;
}

export async function computeSentenceVector(text: string): Promise<Vector> {
  // The encoder knows only English, and gives every other script one and the same vector.
  const asciiText = deburr(text)
    .replace(/[‘’]/g, "'")
    .replace(/[^ -~]/g, ' ');
  const [embedding] = /[a-z]{2}/i.test(asciiText)
    ? await embedTexts([normalizeWhitespace(asciiText).slice(0, MAX_EMBEDDED_LENGTH)])
    : [];
  if (!embedding) return new Float32Array(SENTENCE_DIMENSION_COUNT);
  const { captionMean, brevityAxis } = loadTaggerModel();
  const vector = centerVector(embedding, captionMean);
  // Otherwise any one-word query would be similar to any short caption.
  addScaledVector(vector, brevityAxis, -computeDotProduct(vector, brevityAxis));
  return normalizeVector(vector);
}

export async function analyzeText(text: string): Promise<AnalyzedText> {
  const sentenceVector = await computeSentenceVector(text);
  return { text, tokens: toTokens(text), sentenceVector, wordMean: computeWordMean(text) };
}
