import { semanticSearchEndpoint } from '@quipstash/core/api/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { useState } from 'react';

import type { MemeFilters } from '../database/memeReads';
import { useIsOnline, useLibrary } from './contexts';

const PAGE_SIZE = 90;
const MIN_SEMANTIC_QUERY_LENGTH = 3;
const TYPING_PAUSE_MS = 300;

function useSemanticHits(query: string) {
  const { api } = useLibrary().platform.server;
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['semanticSearch', query],
    async queryFn({ signal }) {
      // The next keystroke aborts the delay, so only a query that the user pauses on is sent.
      await delay(TYPING_PAUSE_MS, { signal });
      return (await api.call(semanticSearchEndpoint, { query })).hits;
    },
    enabled: isOnline && query.length >= MIN_SEMANTIC_QUERY_LENGTH,
    staleTime: 0,
  }).data;
}

/** Local results at each keystroke, re-ranked when the server's semantic scores arrive. */
export function useMemeSearch(typedQuery: string, filters: MemeFilters) {
  const { searchMemes } = useLibrary();
  const query = typedQuery.trim();
  const semanticHits = useSemanticHits(query);
  const searchKey = JSON.stringify([query, filters]);
  const [paging, setPaging] = useState({ searchKey, limit: PAGE_SIZE });
  const limit = paging.searchKey === searchKey ? paging.limit : PAGE_SIZE;

  const {
    data: memes,
    error,
    refetch,
    isPlaceholderData: isOutdated,
  } = useQuery({
    queryKey: ['memes', 'search', query, filters, limit, semanticHits],
    queryFn: () => searchMemes({ query, filters, limit, semanticHits }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function loadMore(): void {
    if (memes?.length === limit) setPaging({ searchKey, limit: limit * 2 });
  }

  return { memes, error, refetch, loadMore, searchKey, isOutdated };
}
