import { expect, test } from 'vitest';

import { mergeFrameLines } from './readText';

test('a line that every frame shows is kept once', () => {
  expect(mergeFrameLines([['no', 'wait'], ['no'], ['no', 'yes']])).toEqual(['no', 'wait', 'yes']);
});

test('a misread repetition is dropped', () => {
  expect(mergeFrameLines([['this is my happy face'], ['this is my happy faca']])).toEqual([
    'this is my happy face',
  ]);
});

test('a caption that appears word by word is kept complete', () => {
  expect(mergeFrameLines([['deal'], ['deal with'], ['deal with it']])).toEqual(['deal with it']);
});

test('a line that one frame repeats is kept twice', () => {
  expect(mergeFrameLines([['panic', 'calm', 'panic']])).toEqual(['panic', 'calm', 'panic']);
});

test('similar lines that appear together are both kept', () => {
  const lines = ['my plans for 2025', 'my plans for 2026'];
  expect(mergeFrameLines([lines.slice(0, 1), lines])).toEqual(lines);
});
