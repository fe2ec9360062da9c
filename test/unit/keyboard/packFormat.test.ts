import { buildPack, buildPackEntry, PackBuilder } from '@quipstash/core/keyboard/buildPack';
import { PACK_VERSION, parsePack, searchPack } from '@quipstash/core/keyboard/pack';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createNamedCollection, createNumberedMeme, createUserTag } from '../../support/packFixtures';

const MEMES = [createNumberedMeme(1, { title: 'smug cat' }), createNumberedMeme(0, { title: 'tired cat' })];
const PACK = buildPack(MEMES, [], false);
const INDEX_TEXT = JSON.stringify(PACK);

const anyText = fc.string({ unit: 'binary' });
const parseWithFields = (fields) => parsePack(JSON.stringify({ ...PACK, ...fields }));

test('a pack with any titles, tags and collection names survives serialization', () => {
  fc.assert(
    fc.property(anyText, anyText, anyText, (title, tag, name) => {
      const meme = createNumberedMeme(0, { title, tags: [createUserTag(tag)] });
      const pack = buildPack([meme], [createNamedCollection(1, name)], false);
      expect(parsePack(JSON.stringify(pack))).toEqual({ status: 'ready', pack });
    }),
  );
});

test('text that is not a pack is damaged', () => {
  fc.assert(fc.property(fc.oneof(anyText, fc.json()), (text) => parsePack(text).status === 'damaged'));
});

test('an index cut at any offset is damaged', () => {
  fc.assert(
    fc.property(
      fc.nat(INDEX_TEXT.length - 1),
      (length) => parsePack(INDEX_TEXT.slice(0, length)).status === 'damaged',
    ),
  );
});

test('an index with any value in any field is refused or can be searched', () => {
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.array(anyText, { minLength: PACK.terms.length, maxLength: PACK.terms.length }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(PACK)), anyValue, (field, value) => {
      const { status, pack } = parseWithFields({ [field]: value });
      return status !== 'ready' || searchPack(pack, 'smug cta').every((meme) => pack.memes.includes(meme));
    }),
    { numRuns: 1000 },
  );
});

test('a higher version is newer, whatever else the index holds', () => {
  expect(parsePack(JSON.stringify({ version: PACK_VERSION + 1 }))).toEqual({ status: 'newer' });
});

test.each(['../access.json', '.hidden', 'a/b.png', ''])(
  'the file name "%s" makes the pack damaged',
  (sendFile) => {
    expect(parseWithFields({ memes: [{ ...PACK.memes[0], sendFile }] })).toEqual({ status: 'damaged' });
  },
);

test('half an emoji in a title does not reach the index', () => {
  const pack = buildPack([createNumberedMeme(0, { title: 'cut \ud83d' })], [], false);

  expect(JSON.stringify(pack)).not.toContain('\\ud83d');
});

test('building in batches gives the same pack as building at once', () => {
  const builder = new PackBuilder();

  for (const meme of MEMES.toReversed()) builder.addEntries([buildPackEntry(meme)]);

  expect(builder.getPack([], false)).toEqual(PACK);
});
