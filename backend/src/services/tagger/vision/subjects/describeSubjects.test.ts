import { expect, test } from 'vitest';

import { summarizeDetections } from './describeSubjects';

const NO_EXPRESSION = { neutral: 0, happy: 0, sad: 0, angry: 0, fearful: 0, disgusted: 0, surprised: 0 };

/** A frame with one face that is 100 pixels tall. */
function createFaceFrame(expression, { mouthGap = 0, ...description } = {}) {
  const mesh = Object.assign([], { 10: [0, 0], 152: [0, 100], 13: [0, 70], 14: [0, 70 + mouthGap] });
  return {
    faces: [{ mesh, expression: { ...NO_EXPRESSION, [expression]: 1 }, ...description }],
    objects: [],
  };
}

function listLabels(frames, kind) {
  return summarizeDetections(frames)[kind].map(({ label }) => label);
}

test('an expression in a third of a clip counts', () => {
  const frames = [
    ...Array(8).fill(createFaceFrame('neutral')),
    ...Array(4).fill(createFaceFrame('surprised')),
  ];
  expect(listLabels(frames, 'expressions')).toEqual(['shocked']);
});

test('an expression in one frame of a clip does not count', () => {
  const frames = [...Array(11).fill(createFaceFrame('neutral')), createFaceFrame('surprised')];
  expect(listLabels(frames, 'expressions')).toEqual([]);
});

test.each([
  ['happy', 0, ['smiling']],
  ['happy', 12, ['smiling', 'laughing']],
  ['angry', 0, []],
  ['angry', 12, ['yelling']],
])('a face that is %s with a mouth gap of %i gives the actions %j', (expression, mouthGap, expected) => {
  const emotion = [{ emotion: expression, score: 1 }];
  expect(listLabels([createFaceFrame(expression, { mouthGap, emotion })], 'actions')).toEqual(expected);
});

test('an uncertain gender gives no label', () => {
  expect(
    listLabels([createFaceFrame('neutral', { age: 30, gender: 'male', genderScore: 0.3 })], 'objects'),
  ).toEqual([]);
});

test('a child is not labelled as a man or a woman', () => {
  expect(
    listLabels([createFaceFrame('neutral', { age: 8, gender: 'female', genderScore: 0.9 })], 'objects'),
  ).toEqual(['kid']);
});

test('weak and unreliable object detections are dropped', () => {
  const objects = [
    { label: 'cell phone', score: 0.7 },
    { label: 'dog', score: 0.35 },
    { label: 'kite', score: 0.9 },
  ];
  expect(listLabels([{ faces: [], objects }], 'objects')).toEqual(['phone']);
});
