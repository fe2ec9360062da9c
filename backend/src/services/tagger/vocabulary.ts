import type { TagCategory } from '@quipstash/core/models/meme';
import { once } from 'es-toolkit';

import { parseCue, type Cue } from './cues';
import { getDataUrl, readTable } from './dataFiles';

export interface Concept {
  label: string;
  category: Exclude<TagCategory, 'user'>;
  cues: Cue[];
  /** What people search by. In a text they only support a cue. */
  associatedWords: string[];
  /** A topic's broader topic, or a situation's usual moods. */
  impliedLabels: string[];
}

/** Makes a text with any of `cues` searchable by `words`. */
interface WordRule {
  cues: Cue[];
  words: string[];
}

interface Catchphrase extends WordRule {
  labels: string[];
}

function readConcepts(fileName: string, category: Concept['category']): Concept[] {
  return readTable(getDataUrl(fileName)).map(
    ([[label = ''] = [], impliedLabels = [], cues = [], associatedWords = []]) => ({
      label,
      category,
      cues: cues.map(parseCue),
      associatedWords,
      impliedLabels,
    }),
  );
}

export const listConcepts = once((): Concept[] => [
  ...readConcepts('topics-life.txt', 'topic'),
  ...readConcepts('topics-media.txt', 'topic'),
  ...readConcepts('situations.txt', 'situation'),
  ...readConcepts('moods.txt', 'mood'),
]);

const getConceptsByLabel = once(() => new Map(listConcepts().map((concept) => [concept.label, concept])));

export function findConcept(label: string): Concept | undefined {
  return getConceptsByLabel().get(label);
}

export const listCatchphrases = once((): Catchphrase[] =>
  readTable(getDataUrl('catchphrases.txt')).map(([cues = [], labels = [], words = []]) => ({
    cues: cues.map(parseCue),
    labels,
    words,
  })),
);

function readWordRules(fileName: string): WordRule[] {
  return readTable(getDataUrl(fileName)).map(([cues = [], words = cues]) => ({
    cues: cues.map(parseCue),
    words,
  }));
}

export const listWordRules = once((): WordRule[] => [
  ...readWordRules('synonyms.txt'),
  ...readWordRules('associations.txt'),
  ...listCatchphrases(),
]);

export function listVocabularyWords(): string[] {
  return listConcepts().flatMap(({ cues, associatedWords }) => [
    ...cues.flat(2).map(({ word }) => word),
    ...associatedWords,
  ]);
}
