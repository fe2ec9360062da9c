import { orderBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { EmptyView, PendingView } from '@/components/StatusView';
import { MasonryGrid, MemeTile } from '@/features/meme-grid';
import type { Selection } from '@/features/organizing';
import { PendingTile } from '@/features/saving';
import type { MemeFilters, MemeSummary } from '@/services/database/memeReads';
import { usePendingSaves } from '@/services/hooks/libraryQueries';
import { useMemeSearch } from '@/services/hooks/useMemeSearch';
import type { PendingSave } from '@/services/outbox/pendingSaves';
import { startSearch } from '@/store/searchSlice';
import { useAppDispatch } from '@/store/store';

import { FirstSyncGate } from './FirstSyncGate';

type GridItem = MemeSummary | PendingSave;

function isPendingSave(item: GridItem): item is PendingSave {
  return 'request' in item;
}

/** Failed saves come first because they need a decision; other saves sit where their memes will appear. */
function getSortKey(item: GridItem): number {
  if (!isPendingSave(item)) return item.createdAt;
  return item.state.step === 'failed' ? Number.MAX_SAFE_INTEGER : item.request.createdAt;
}

function mergeItems(memes: MemeSummary[], saves: PendingSave[]): GridItem[] {
  // The two queries refresh separately, so a new meme can arrive while its save is still listed.
  const memeIds = new Set(memes.map((meme) => meme.id));
  const visibleSaves = saves.filter(
    ({ request, state }) => state.step === 'failed' || !memeIds.has(request.id),
  );
  return orderBy<GridItem>([...visibleSaves, ...memes], [getSortKey], ['desc']);
}

interface LibraryGridProps {
  query: string;
  filters: MemeFilters;
  selection: Selection;
  emptyLibrary: ReactElement;
}

export function LibraryGrid({ query, filters, selection, emptyLibrary }: LibraryGridProps) {
  const dispatch = useAppDispatch();
  const search = useMemeSearch(query, filters);
  const { data: pendingSaves = [] } = usePendingSaves();
  if (!search.memes) return <PendingView query={search} />;

  const hasQuery = query.trim() !== '';
  const hasFilters = filters.mediaType !== null || filters.collectionId !== null;
  const items = hasQuery ? search.memes : mergeItems(search.memes, pendingSaves);

  if (items.length === 0 && search.isOutdated) return <PendingView query={search} />;
  if (items.length === 0 && !hasQuery && !hasFilters) return <FirstSyncGate>{emptyLibrary}</FirstSyncGate>;
  if (items.length === 0) {
    return (
      <EmptyView
        icon="search-off"
        title="No memes found"
        message={
          hasFilters
            ? 'Nothing matches with these filters on.'
            : 'Try a word from the picture, a mood or a situation.'
        }
      >
        <ActionButton
          variant="outlined"
          label="Clear filters"
          onPress={() => dispatch(startSearch(hasFilters ? query : ''))}
        />
      </EmptyView>
    );
  }
  return (
    <MasonryGrid<GridItem>
      items={items}
      scrollResetKey={search.searchKey}
      onEndReached={search.loadMore}
      getKey={(item) => (isPendingSave(item) ? `save-${item.request.id}` : item.id)}
      getItemType={(item) => (isPendingSave(item) ? 'save' : 'meme')}
      renderTile={(item) =>
        isPendingSave(item) ? (
          <PendingTile save={item} />
        ) : (
          <MemeTile meme={item} {...selection.getTileProps(item.id)} />
        )
      }
    />
  );
}
