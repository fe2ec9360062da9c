// A posting list is a space-separated string, so an index loads without parsing the lists it never uses.

export const MAX_TERM_WEIGHT = 100;
const WEIGHT_RANGE = 128;
const RADIX = 36;
const DIGIT_0_CODE = '0'.charCodeAt(0);
const LETTER_A_CODE = 'a'.charCodeAt(0);

export interface Posting {
  /** Identifies a meme within one index. A higher number is a newer meme. */
  documentNumber: number;
  weight: number;
}

export function encodePosting({ documentNumber, weight }: Posting): string {
  return (documentNumber * WEIGHT_RANGE + weight).toString(RADIX);
}

function decodeDigit(characterCode: number): number {
  return characterCode < LETTER_A_CODE ? characterCode - DIGIT_0_CODE : characterCode - LETTER_A_CODE + 10;
}

/** Reads digit by digit, because `split` and `parseInt` would dominate a keystroke in a large library. */
export function decodePostings(postingList: string): Posting[] {
  const postings: Posting[] = [];
  for (let index = 0; index < postingList.length; index++) {
    const startIndex = index;
    let value = 0;
    for (; index < postingList.length && postingList[index] !== ' '; index++) {
      value = value * RADIX + decodeDigit(postingList.charCodeAt(index));
    }
    const documentNumber = Math.floor(value / WEIGHT_RANGE);
    if (index > startIndex) postings.push({ documentNumber, weight: value - documentNumber * WEIGHT_RANGE });
  }
  return postings;
}
