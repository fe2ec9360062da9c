import { tagLabelSchema } from '@quipstash/core/models/meme';
import { expect, test } from 'vitest';

import { loadTaggerModel } from './model';
import { findConcept, listCatchphrases, listConcepts } from './vocabulary';

function listLabelsWhere(predicate) {
  return listConcepts()
    .filter(predicate)
    .map(({ label }) => label);
}

test('every label is a valid tag label', () => {
  expect(listLabelsWhere(({ label }) => tagLabelSchema.safeParse(label).data !== label)).toEqual([]);
});

test('no label is defined twice', () => {
  expect(listLabelsWhere((concept) => findConcept(concept.label) !== concept)).toEqual([]);
});

test('no cue is empty, which would match every text', () => {
  expect(listLabelsWhere(({ cues }) => cues.flat().some((phrase) => phrase.length === 0))).toEqual([]);
});

test('a topic implies only topics, and a situation only moods', () => {
  const hasWrongImplication = ({ category, impliedLabels }) =>
    impliedLabels.some((label) => findConcept(label)?.category !== (category === 'topic' ? 'topic' : 'mood'));
  expect(listLabelsWhere(hasWrongImplication)).toEqual([]);
});

test('a catchphrase implies only defined labels', () => {
  const labels = listCatchphrases().flatMap((catchphrase) => catchphrase.labels);
  expect(labels.filter((label) => !findConcept(label))).toEqual([]);
});

test('the generated mood vectors cover the moods of the vocabulary', () => {
  const modelLabels = loadTaggerModel().moods.map(({ label }) => label);
  expect(modelLabels.sort()).toEqual(listLabelsWhere(({ category }) => category === 'mood').sort());
});
