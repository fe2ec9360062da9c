import { buildPack } from '@quipstash/core/keyboard/buildPack';
import { searchPack } from '@quipstash/core/keyboard/pack';
import { blendHits } from '@quipstash/core/search/blendHits';
import { getMemeTerms, MAX_TERM_COUNT } from '@quipstash/core/search/memeTerms';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildMeme } from '../support/syntheticMemes';

/** `fieldsById` lists the newest meme first. */
function searchIds(fieldsById, query) {
  const memes = Object.entries(fieldsById).map(([id, fields]) => buildMeme({ id, ...fields }));
  return searchPack(buildPack(memes, [], false), query).map(({ id }) => id);
}

function buildTagged(label, category = 'user', confidence = 1) {
  return { tags: [{ label, category, confidence }] };
}

describe('the local look-up', () => {
  test.each([
    ['case', 'MONDAY again', 'monday'],
    ['accents', 'Pokémon', 'pokemon'],
    ['letters without a decomposition', 'Smørrebrød', 'smorrebrod'],
    ['a curly apostrophe', 'Mom’s spaghetti', "mom's"],
    ['an accent typed as an apostrophe', "Mom's spaghetti", 'mom´s'],
    ['a plural in the query', 'one puppy', 'puppies'],
    ['a plural in the text', 'three cookies', 'cookie'],
    ['verb forms', 'he hated it', 'hating'],
    ['an unfinished word', 'procrastination', 'procr'],
    ['a wrong letter', 'deadline', 'deadlune'],
    ['swapped letters', 'deadline', 'daedline'],
    ['an emoji for a word', 'crying at work', '😭'],
    ['a word for an emoji', '🍕 time', 'pizza'],
    ['an emoji with a skin tone', 'clapping', '👏🏽'],
  ])('tolerates %s', (_, text, query) => {
    expect(searchIds({ other: { text: 'unrelated' }, target: { text } }, query)).toEqual(['target']);
  });

  test.each([
    ['смешно', 'СМЕШ'],
    ['γάτος', 'ΓΑΤΟΣ'],
    ['مضحك', 'مضحك'],
    ['मज़ेदार', 'मज़ेदार'],
    ['搞笑猫', '猫'],
    ['おもしろい', 'おもしろ'],
    ['고양이', '고양'],
  ])('finds the user tag %s by %s', (label, query) => {
    expect(searchIds({ other: buildTagged('other'), target: buildTagged(label) }, query)).toEqual(['target']);
  });

  test('keeps words apart that differ by a silent e', () => {
    expect(searchIds({ hate: { text: 'hating' }, hat: { text: 'hat' } }, 'hats')).toEqual(['hat']);
  });

  test('ranks a meme with every query word above one with a rarer word', () => {
    const memes = { partial: buildTagged('zebra'), exact: { text: `the zebra ${'and so on '.repeat(20)}` } };
    expect(searchIds(memes, 'the zebra')).toEqual(['exact', 'partial']);
  });

  test('ranks by tag confidence', () => {
    const memes = { unsure: buildTagged('smug', 'mood', 0.2), sure: buildTagged('smug', 'mood', 0.6) };
    expect(searchIds(memes, 'smug')).toEqual(['sure', 'unsure']);
  });

  test('ranks the newer of two equal memes first', () => {
    expect(searchIds({ newer: { text: 'cat' }, older: { text: 'cat' } }, 'cat')).toEqual(['newer', 'older']);
  });

  test('reaches a weakly related word by the whole word only', () => {
    const memes = { wallet: { relatedWords: [{ word: 'broke', weight: 20 }] } };
    expect(['broke', 'bro', 'brake'].map((query) => searchIds(memes, query))).toEqual([['wallet'], [], []]);
  });

  test('finds nothing when only a stop word matches', () => {
    expect(searchIds({ cat: { text: 'the cat' } }, 'the xylophone')).toEqual([]);
  });

  test('limits the terms that related words add', () => {
    const relatedWords = range(400).map((index) => ({ word: `word${index}`, weight: 20 }));
    expect(getMemeTerms(buildMeme({ text: 'my cat', relatedWords })).size).toBe(MAX_TERM_COUNT);
  });
});

describe('blendHits', () => {
  const buildHit = (documentNumber, score, isExact = false) => ({ documentNumber, score, isExact });

  test('keeps an exact hit above a more similar meme', () => {
    const localHits = [buildHit(1, 10, true), buildHit(2, 100)];
    expect(blendHits(localHits, [{ documentNumber: 2, similarity: 0.9 }])).toEqual([1, 2]);
  });

  test('reorders close local hits by similarity', () => {
    const localHits = [buildHit(1, 100), buildHit(2, 90)];
    expect(blendHits(localHits, [{ documentNumber: 2, similarity: 0.2 }])).toEqual([2, 1]);
  });

  test('lists only strongly similar memes when no word matches', () => {
    const similarDocuments = [
      { documentNumber: 1, similarity: 0.5 },
      { documentNumber: 2, similarity: 0.4 },
    ];
    expect(blendHits([], similarDocuments)).toEqual([1]);
  });
});
