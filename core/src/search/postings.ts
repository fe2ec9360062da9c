// A posting list is a space-separated string, so an index loads without parsing the lists it never uses.

export const MAX_TERM_WEIGHT = 100;
const WEIGHT_RANGE = 128;
const RADIX = 36;

export interface Posting {
  /** Identifies a meme within one index. A higher number is a newer meme. */
  documentNumber: number;
  weight: number;
}

export function encodePosting({ documentNumber, weight }: Posting): string {
  return (documentNumber * WEIGHT_RANGE + weight).toString(RADIX);
}

export function decodePostings(postingList: string): Posting[] {
  const postings: Posting[] = [];
  for (const entry of postingList.split(' ')) {
    if (entry === '') continue;
    const value = parseInt(entry, RADIX);
    postings.push({ documentNumber: Math.floor(value / WEIGHT_RANGE), weight: value % WEIGHT_RANGE });
  }
  return postings;
}
