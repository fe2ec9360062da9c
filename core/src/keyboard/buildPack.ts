import { formatDuration } from '../formatDuration';
import { getMediaFileName } from '../mediaKeys';
import type { Collection } from '../models/collection';
import { describeMeme, getTagLabels, type Meme } from '../models/meme';
import { buildPostingLists } from '../search/buildPostingLists';
import { getMemeTerms } from '../search/memeTerms';
import { STOP_WORDS } from '../search/stopWords';
import { PACK_VERSION, type Pack, type PackMeme } from './pack';

/** The keyboards create a view for each chip. Other tags are found by search. */
const MAX_TAG_CHIP_COUNT = 50;
const LABEL_SUFFIXES = { image: '', gif: ', GIF', video: ', video' };

/** One meme's share of a pack. It depends on no other meme, so a publisher can cache it. */
export interface PackEntry {
  packMeme: PackMeme;
  termWeights: Map<string, number>;
}

/** Swift's JSON decoder rejects a whole document that contains an unpaired surrogate. */
function replaceUnpairedSurrogates(text: string): string {
  return text.replace(/[\ud800-\udfff]/gu, '\ufffd');
}

function getBadge({ mediaType, durationMs }: Meme): string {
  // U+FE0E selects the text form of the triangle instead of the emoji.
  if (mediaType === 'video') return `▶\ufe0e ${formatDuration(durationMs ?? 0)}`;
  return mediaType === 'gif' ? 'GIF' : '';
}

export function buildPackEntry(meme: Meme): PackEntry {
  return {
    packMeme: {
      id: meme.id,
      label: replaceUnpairedSurrogates(describeMeme(meme)) + LABEL_SUFFIXES[meme.mediaType],
      badge: getBadge(meme),
      mime: meme.mime,
      thumbFile: getMediaFileName(meme.thumbKey),
      sendFile: getMediaFileName(meme.sendKey),
      sendSizeBytes: meme.sendSizeBytes,
      collectionIds: meme.collectionItems.map((item) => item.collectionId),
      userTags: getTagLabels(meme, 'user').map(replaceUnpairedSurrogates),
    },
    termWeights: getMemeTerms(meme),
  };
}

function listMostUsedTags(memes: PackMeme[]): string[] {
  const counts = new Map<string, number>();
  for (const label of memes.flatMap((meme) => meme.userTags)) counts.set(label, (counts.get(label) ?? 0) + 1);
  return [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_TAG_CHIP_COUNT)
    .map(([label]) => label);
}

/** Takes entries in batches, so that the caller can yield to the event loop between them. */
export class PackBuilder {
  private readonly memes: PackMeme[] = [];
  private readonly postingListsByTerm = new Map<string, string>();

  /** `entries` are oldest first, and newer than those of earlier calls. */
  addEntries(entries: PackEntry[]): void {
    const documents = entries.map(({ termWeights }, index) => ({
      documentNumber: this.memes.length + index,
      termWeights,
    }));
    for (const [term, postingList] of buildPostingLists(documents)) {
      const earlierList = this.postingListsByTerm.get(term);
      this.postingListsByTerm.set(term, earlierList ? `${earlierList} ${postingList}` : postingList);
    }
    for (const { packMeme } of entries) this.memes.push(packMeme);
  }

  getPack(collections: Collection[], hasOlderMemes: boolean): Pack {
    const terms = [...this.postingListsByTerm.keys()].sort();
    return {
      version: PACK_VERSION,
      hasOlderMemes,
      collections: collections.map(({ id, name }) => ({ id, name: replaceUnpairedSurrogates(name) })),
      userTags: listMostUsedTags(this.memes),
      memes: this.memes,
      stopWords: [...STOP_WORDS],
      terms,
      postingLists: terms.map((term) => this.postingListsByTerm.get(term) ?? ''),
    };
  }
}

export function buildPack(newestFirstMemes: Meme[], collections: Collection[], hasOlderMemes: boolean): Pack {
  const builder = new PackBuilder();
  builder.addEntries(newestFirstMemes.map(buildPackEntry).reverse());
  return builder.getPack(collections, hasOlderMemes);
}
