import { getMediaFileName } from '../mediaKeys';
import type { Collection } from '../models/collection';
import { describeMeme, getTagLabels, type Meme } from '../models/meme';
import { buildPostingLists } from '../search/buildPostingLists';
import { getMemeTerms } from '../search/memeTerms';
import { STOP_WORDS } from '../search/stopWords';
import { PACK_VERSION, type Pack, type PackMeme } from './pack';

function toPackMeme(meme: Meme): PackMeme {
  return {
    id: meme.id,
    label: describeMeme(meme),
    mediaType: meme.mediaType,
    mime: meme.mime,
    thumbFile: getMediaFileName(meme.thumbKey),
    sendFile: getMediaFileName(meme.sendKey),
    sendSizeBytes: meme.sendSizeBytes,
    collectionIds: meme.collectionItems.map((item) => item.collectionId),
    userTags: getTagLabels(meme, 'user'),
  };
}

function sortTagsByUse(memes: PackMeme[]): string[] {
  const counts = new Map<string, number>();
  for (const label of memes.flatMap((meme) => meme.userTags)) counts.set(label, (counts.get(label) ?? 0) + 1);
  return [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([label]) => label);
}

export function buildPack(newestFirstMemes: Meme[], collections: Collection[], hasOlderMemes: boolean): Pack {
  const memes = [...newestFirstMemes].reverse();
  const postingListsByTerm = buildPostingLists(
    memes.map((meme, documentNumber) => ({ documentNumber, termWeights: getMemeTerms(meme) })),
  );
  const terms = [...postingListsByTerm.keys()].sort();
  const packMemes = memes.map(toPackMeme);
  return {
    version: PACK_VERSION,
    hasOlderMemes,
    collections: collections.map(({ id, name }) => ({ id, name })),
    userTags: sortTagsByUse(packMemes),
    memes: packMemes,
    stopWords: [...STOP_WORDS],
    terms,
    postingLists: terms.map((term) => postingListsByTerm.get(term) ?? ''),
  };
}
