import { encodePosting } from './postings';

export interface DocumentTerms {
  documentNumber: number;
  termWeights: Iterable<[term: string, weight: number]>;
}

/** Maps each term of `documents` to its encoded posting list. */
export function buildPostingLists(documents: DocumentTerms[]): Map<string, string> {
  const listsByTerm = new Map<string, string>();
  for (const { documentNumber, termWeights } of documents) {
    for (const [term, weight] of termWeights) {
      const posting = encodePosting({ documentNumber, weight });
      const list = listsByTerm.get(term);
      listsByTerm.set(term, list === undefined ? posting : `${list} ${posting}`);
    }
  }
  return listsByTerm;
}
