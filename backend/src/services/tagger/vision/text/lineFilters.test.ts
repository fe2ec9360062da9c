import { expect, test } from 'vitest';

import { isNoise, isSiteCredit, isWatermark } from './lineFilters';

test.each(['imgflip.com', 'imgfiip.com', 'made with memat', 'shutterstock'])(
  '"%s" is a watermark',
  (text) => {
    expect(isWatermark(text)).toBe(true);
  },
);

test.each([
  'made with love',
  'make a meme',
  'funny',
  'stock photo',
  'when you crop out the imgflip.com logo',
])('"%s" is not a watermark', (text) => {
  expect(isWatermark(text)).toBe(false);
});

test.each([
  ['★·#', 0.99],
  ['口', 0.99],
  ['xqzt', 0.7],
])('"%s" at confidence %f is noise', (text, confidence) => {
  expect(isNoise(text, confidence)).toBe(true);
});

test.each([
  ['me', 0.7],
  ['2020', 0.95],
  ['你好', 0.95],
])('"%s" at confidence %f is text', (text, confidence) => {
  expect(isNoise(text, confidence)).toBe(false);
});

test('a domain name at the edge is a site credit', () => {
  expect(isSiteCredit('comics.example.com', 0.97)).toBe(true);
});

test('a domain name in the middle is part of the joke', () => {
  expect(isSiteCredit('example.com', 0.5)).toBe(false);
});
