import { encodePosting } from './postings';

export interface DocumentTerms {
  documentNumber: number;
  termWeights: Iterable<[term: string, weight: number]>;
}

export function appendPostings(
  listsByTerm: Map<string, string>,
  { documentNumber, termWeights }: DocumentTerms,
): void {
  for (const [term, weight] of termWeights) {
    const posting = encodePosting({ documentNumber, weight });
    const list = listsByTerm.get(term);
    listsByTerm.set(term, list === undefined ? posting : `${list} ${posting}`);
  }
}

/** Maps each term of `documents` to its encoded posting list. */
export function buildPostingLists(documents: DocumentTerms[]): Map<string, string> {
  const listsByTerm = new Map<string, string>();
  for (const document of documents) appendPostings(listsByTerm, document);
  return listsByTerm;
}
