import { expect, test } from 'vitest';

import { insertSpaces } from './insertSpaces';

/** A space in `text` is one that the recognizer saw; every other gap is unlikely to be one. */
function toCharacters(text) {
  return text
    .match(/ ?\S/g)
    .map((part) => ({ character: part.trim(), spaceProbability: part.length > 1 ? 0.3 : 0.004 }));
}

test.each([
  ['splits words that run together', 'WHENYOUGETHOMELATE', 'WHEN YOU GET HOME LATE'],
  ['keeps a space that the recognizer saw', 'a way out', 'a way out'],
  ['keeps internet words whole', 'reddit upvotes', 'reddit upvotes'],
  ['keeps an unknown name whole', 'hello Zorvath', 'hello Zorvath'],
  ['keeps a contraction whole', "theydon'tknow", "they don't know"],
  ['keeps the digits of a number together', 'only 1 00 left', 'only 100 left'],
  ['adds a space after a comma', 'well,actually', 'well, actually'],
  ['reads a zero between letters as O', 'N0THING', 'NOTHING'],
  ['reads a lone l as I', "l think l'm late", "I think I'm late"],
])('%s', (_, recognized, expected) => {
  expect(insertSpaces(toCharacters(recognized))).toBe(expected);
});
