// Loads the files that scripts/tagger/buildModel.ts generates.
import { readFileSync } from 'node:fs';

import { once, range } from 'es-toolkit';

import { getDataUrl } from './dataFiles';
import { SENTENCE_DIMENSION_COUNT } from './embedding';
import { normalizeVector, type Vector } from './vectorMath';

/** A word vector is the word's sentence embedding along the principal axes, then its GloVe vector. */
export const AXIS_COUNT = 156;
export const GLOVE_DIMENSION_COUNT = 100;
export const WORD_DIMENSION_COUNT = AXIS_COUNT + GLOVE_DIMENSION_COUNT;

export const MODEL_URLS = {
  words: getDataUrl('words.generated.json'),
  wordVectors: getDataUrl('words.generated.bin'),
  moodMetadata: getDataUrl('moods.generated.json'),
  moodVectors: getDataUrl('moods.generated.bin'),
  principalAxes: getDataUrl('axes.generated.bin'),
};

export interface MoodMetadata {
  /** Parallel to the mood vectors. */
  moods: { label: string; exampleCount: number }[];
  /** The mean sentence embedding of the example captions. */
  captionMean: number[];
  /** The direction from that mean to the mean of single words. */
  brevityAxis: number[];
}

function readVectors(url: URL, dimensionCount: number): Vector[] {
  const values = new Float32Array(new Int8Array(readFileSync(url)));
  return range(0, values.length, dimensionCount).map((start) =>
    normalizeVector(values.subarray(start, start + dimensionCount)),
  );
}

export const loadTaggerModel = once(() => {
  const { moods, captionMean, brevityAxis } = JSON.parse(
    readFileSync(MODEL_URLS.moodMetadata, 'utf8'),
  ) as MoodMetadata;
  return {
    /** Most frequent first; proper names are capitalized. Parallel to `wordVectors`. */
    words: JSON.parse(readFileSync(MODEL_URLS.words, 'utf8')) as string[],
    wordVectors: readVectors(MODEL_URLS.wordVectors, WORD_DIMENSION_COUNT),
    moods,
    moodVectors: readVectors(MODEL_URLS.moodVectors, SENTENCE_DIMENSION_COUNT),
    principalAxes: readVectors(MODEL_URLS.principalAxes, SENTENCE_DIMENSION_COUNT),
    captionMean: Float32Array.from(captionMean),
    brevityAxis: Float32Array.from(brevityAxis),
  };
});
