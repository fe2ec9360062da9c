import type { MemeFilters } from '@/services/database/memeReads';
import { useCollections } from '@/services/hooks/libraryQueries';
import { useAppSelector } from '@/store/store';

/** The Library's search, without the collection filter if that collection has been deleted. */
export function useActiveSearch(): { query: string; filters: MemeFilters } {
  const { query, filters } = useAppSelector((state) => state.search);
  const { data: collections } = useCollections();
  const collection = collections?.find(({ id }) => id === filters.collectionId);
  return { query, filters: { ...filters, collectionId: collection?.id ?? null } };
}
