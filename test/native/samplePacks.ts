import { buildPack } from '@quipstash/core/keyboard/buildPack';
import { MAX_DELIVERY_BYTES } from '@quipstash/core/keyboard/deliverMeme';
import { PACK_VERSION, type Pack } from '@quipstash/core/keyboard/pack';
import type { Meme } from '@quipstash/core/models/meme';
import { range } from 'es-toolkit';

import { createNamedCollection, createNumberedMeme, createUserTag } from '../support/packFixtures';
import type { Sampler } from './sampleText';

const GIF_FIELDS = { mediaType: 'gif', mime: 'image/gif' } as const;
const VIDEO_FIELDS = { mediaType: 'video', mime: 'video/mp4', durationMs: 7000 } as const;
const WORK_COLLECTION = { ...createNamedCollection(0, 'Work'), id: 'work' };
const EMPTY_COLLECTION = { ...createNamedCollection(1, 'Café "Ω" 🎉'), id: 'empty' };

/** A pack with known content. Its memes, newest first: smug, tired, dance (a GIF), clip and huge (videos). */
export function buildKnownPack(hasOlderMemes = false): Pack {
  const memes = [
    createNumberedMeme(4, {
      id: 'smug',
      sendKey: 'smug.png',
      tags: [{ label: 'smug', category: 'mood', confidence: 0.9 }],
    }),
    createNumberedMeme(3, {
      id: 'tired',
      sendKey: 'tired.png',
      text: 'Уставший кот',
      tags: [createUserTag('monday')],
      collectionItems: [{ collectionId: WORK_COLLECTION.id, addedAt: 0 }],
    }),
    createNumberedMeme(2, { ...GIF_FIELDS, id: 'dance', sendKey: 'dance.gif' }),
    createNumberedMeme(1, { ...VIDEO_FIELDS, id: 'clip', sendKey: 'clip.mp4' }),
    createNumberedMeme(0, { ...VIDEO_FIELDS, id: 'huge', sendSizeBytes: MAX_DELIVERY_BYTES + 1 }),
  ];
  return buildPack(memes, [WORK_COLLECTION, EMPTY_COLLECTION], hasOlderMemes);
}

function createRandomMeme(sampler: Sampler, memeNumber: number): Meme {
  const pickWords = (maxCount: number) =>
    range(sampler.pickInteger(0, maxCount)).map(() => sampler.pickWord());
  return createNumberedMeme(memeNumber, {
    ...sampler.pickElement([{}, { mime: 'image/jpeg' }, GIF_FIELDS, VIDEO_FIELDS]),
    id: `m${memeNumber}`,
    sendSizeBytes: sampler.pickElement([1000, 1000, 1000, MAX_DELIVERY_BYTES, MAX_DELIVERY_BYTES + 1]),
    title: pickWords(2).join(' '),
    text: [...pickWords(6), ...range(4).map(() => sampler.createDenseWord())].join(' '),
    tags: [
      ...pickWords(3).map((label) => ({
        label,
        category: 'topic' as const,
        confidence: sampler.pickInteger(0, 10) / 10,
      })),
      ...sampler.pickSubset(['monday', 'café', '😂', 'group chat'], 15).map(createUserTag),
    ],
    relatedWords: pickWords(5).map((word) => ({ word, weight: sampler.pickInteger(1, 55) })),
    collectionItems: sampler.pickSubset([{ collectionId: WORK_COLLECTION.id, addedAt: 0 }], 30),
  });
}

export function buildRandomPack(sampler: Sampler, memeCount: number): Pack {
  const memes = range(memeCount).map((memeNumber) => createRandomMeme(sampler, memeNumber));
  return buildPack(memes.reverse(), [WORK_COLLECTION, EMPTY_COLLECTION], memeCount % 2 === 1);
}

const WRONG_VALUES = [undefined, null, true, 1.5, 'text', [7], [null], {}];
const MALFORMED_POSTING_LISTS = ['', '  2s ', '-2s', '2S', '2s!', 'zzzzz', 'zzzzzz', 'z'.repeat(40), '２ｓ'];
const UNSAFE_FILE_NAMES = ['', '..', '../access.json', 'a/b.png', 'a.png\n', 'é.png', 'a'.repeat(129)];

/** Index texts with every kind of fault. Some are still readable, and then must be searched alike. */
export function listDamagedIndexes(sampler: Sampler, pack: Pack): string[] {
  const text = JSON.stringify(pack);
  const characters = [...text];
  const pickOffset = () => sampler.pickInteger(0, characters.length - 1);
  const replaceField = (field: string, value: unknown) => JSON.stringify({ ...pack, [field]: value });
  const replaceMemeField = (field: string, value: unknown) =>
    replaceField('memes', [{ ...pack.memes[0], [field]: value }]);
  return [
    ...['', ' ', 'null', '[]', '{}', '\0'.repeat(64), '['.repeat(100_000), text + text, `${text}x`],
    JSON.stringify({ version: PACK_VERSION + 1, layout: 'unknown' }),
    JSON.stringify({ ...pack, futureField: { nested: [1e3, -0.5, '\b\f\n\r\t\u0001'] } }, null, 2),
    replaceField('terms', pack.terms.toReversed()),
    replaceField('memes', pack.memes.slice(0, 1)),
    replaceField('postingLists', pack.postingLists.slice(1)),
    ...[-1, 0, PACK_VERSION + 1, String(PACK_VERSION)].map((version) => replaceField('version', version)),
    ...MALFORMED_POSTING_LISTS.map((list) =>
      replaceField(
        'postingLists',
        pack.terms.map(() => list),
      ),
    ),
    ...UNSAFE_FILE_NAMES.flatMap((name) =>
      ['sendFile', 'thumbFile'].map((field) => replaceMemeField(field, name)),
    ),
    ...Object.keys(pack).flatMap((field) => WRONG_VALUES.map((value) => replaceField(field, value))),
    ...Object.keys(pack.memes[0] ?? {}).flatMap((field) =>
      WRONG_VALUES.map((value) => replaceMemeField(field, value)),
    ),
    ...range(30).map(() => characters.slice(0, pickOffset()).join('')),
    ...range(120).map(() =>
      characters.toSpliced(pickOffset(), 1, sampler.pickElement([...'"\\{}[]:, 0x\n'])).join(''),
    ),
  ];
}
