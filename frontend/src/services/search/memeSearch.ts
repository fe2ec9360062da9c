import type { SemanticHit } from '@quipstash/core/api/search';
import { blendHits } from '@quipstash/core/search/blendHits';
import { matchQuery } from '@quipstash/core/search/matchQuery';
import { rankDocuments, type SearchHit } from '@quipstash/core/search/rankDocuments';
import { STOP_WORDS } from '@quipstash/core/search/stopWords';

import type { SqlExecutor } from '../database/database';
import { indexQueuedMemes } from '../database/indexQueue';
import {
  countMemes,
  getDocumentNumbers,
  listNewestSummaries,
  listSummariesByNumber,
  type MemeFilters,
  type MemeSummary,
} from '../database/memeReads';
import { getPostingLists, listTerms } from '../database/termRows';
import type { LibraryContext } from '../session/libraryContext';

export interface SearchRequest {
  /** A blank query lists the newest memes. */
  query: string;
  filters: MemeFilters;
  limit: number;
  /** The server's result for `query`, once it has arrived. */
  semanticHits?: SemanticHit[];
}

export type SearchMemes = (request: SearchRequest) => Promise<MemeSummary[]>;

interface IndexSummary {
  terms: string[];
  documentCount: number;
}

async function loadIndexSummary(transaction: SqlExecutor): Promise<IndexSummary> {
  await indexQueuedMemes(transaction);
  return { terms: await listTerms(transaction), documentCount: await countMemes(transaction) };
}

export function createMemeSearch({ database, events }: LibraryContext): SearchMemes {
  // Kept in memory between keystrokes; only the posting lists that a query matches are read from SQLite.
  let cachedIndex: IndexSummary | null = null;
  events.on('change', (topic) => {
    if (topic === 'memes') cachedIndex = null;
  });

  function findLocalHits(query: string): Promise<SearchHit[]> {
    return database.runTransaction(async (transaction) => {
      cachedIndex ??= await loadIndexSummary(transaction);
      const { terms, documentCount } = cachedIndex;
      const getTerm = (termIndex: number) => terms[termIndex] ?? '';
      const wordMatches = matchQuery({ terms, stopWords: STOP_WORDS }, query);
      const matchedTerms = wordMatches.flatMap((word) =>
        word.termMatches.map((match) => getTerm(match.termIndex)),
      );
      const postingLists = await getPostingLists(transaction, matchedTerms);
      return rankDocuments(wordMatches, {
        documentCount,
        getPostingList: (termIndex) => postingLists.get(getTerm(termIndex)) ?? '',
      });
    });
  }

  async function rankMemes(query: string, semanticHits: SemanticHit[] | undefined): Promise<number[]> {
    const localHits = await findLocalHits(query);
    if (!semanticHits) return localHits.map((hit) => hit.documentNumber);
    const numbersById = await getDocumentNumbers(
      database,
      semanticHits.map((hit) => hit.memeId),
    );
    const similarDocuments = semanticHits.flatMap(({ memeId, similarity }) => {
      const documentNumber = numbersById.get(memeId);
      return documentNumber === undefined ? [] : [{ documentNumber, similarity }];
    });
    return blendHits(localHits, similarDocuments);
  }

  return async function searchMemes({ query, filters, limit, semanticHits }) {
    if (query.trim() === '') return listNewestSummaries(database, filters, limit);
    const documentNumbers = await rankMemes(query, semanticHits);
    const summaries: MemeSummary[] = [];
    for (let offset = 0; offset < documentNumbers.length && summaries.length < limit; offset += limit) {
      summaries.push(
        ...(await listSummariesByNumber(database, documentNumbers.slice(offset, offset + limit), filters)),
      );
    }
    return summaries.slice(0, limit);
  };
}
