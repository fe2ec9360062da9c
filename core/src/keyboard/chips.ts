// Ported to Kotlin and Swift: a change here needs the same change in both keyboards.
import { searchPack, type Pack, type PackMeme } from './pack';

export const ALL_CHIP_ID = 'all';
export const RECENT_CHIP_ID = 'recent';

/** A collection's chip has the collection's id, and a tag's chip has `#` and the tag. */
export interface Chip {
  id: string;
  label: string;
}

export function listChips(pack: Pack): Chip[] {
  return [
    { id: ALL_CHIP_ID, label: 'All' },
    { id: RECENT_CHIP_ID, label: 'Recent' },
    ...pack.collections.map(({ id, name }) => ({ id, label: name })),
    ...pack.userTags.map((tag) => ({ id: `#${tag}`, label: `#${tag}` })),
  ];
}

/** In rank order for a query. Without one, newest first, or most recently sent first under Recent. */
export function listResults(pack: Pack, query: string, chipId: string, recentIds: string[]): PackMeme[] {
  const memes = query === '' ? [...pack.memes].reverse() : searchPack(pack, query);
  if (chipId === ALL_CHIP_ID) return memes;
  if (chipId !== RECENT_CHIP_ID) {
    return memes.filter(
      (meme) => meme.collectionIds.includes(chipId) || meme.userTags.some((tag) => `#${tag}` === chipId),
    );
  }
  if (query !== '') return memes.filter((meme) => recentIds.includes(meme.id));
  return recentIds.flatMap((id) => memes.find((meme) => meme.id === id) ?? []);
}
