import { expect, test } from 'vitest';

import { convertToCapitals, isRightToLeft, listUnbreakableWords } from './captionText';

test.each([
  ['שלום world', true],
  ['1. مرحبا', true],
  ['hello שלום', false],
  ['😂', false],
])('isRightToLeft(%j) is %s', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});

test('capitals drop Greek stress accents and keep Latin accents', () => {
  expect(convertToCapitals('Γειά σου café')).toBe('ΓΕΙΑ ΣΟΥ CAFÉ');
});

test('Han text, emoji and very long words may break anywhere', () => {
  expect(listUnbreakableWords(`well-known 今天天气 😂😂 N${'O'.repeat(30)} мир!`)).toEqual([
    'well-',
    'known',
    'мир!',
  ]);
});
