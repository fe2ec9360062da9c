import { router } from 'expo-router';

import { ActionButton } from '@/components/ActionButton';
import { EmptyView, PendingView } from '@/components/StatusView';
import { MasonryGrid, MemeTile } from '@/features/meme-grid';
import { NO_FILTERS } from '@/services/database/memeReads';
import { useMemeSearch } from '@/services/hooks/useMemeSearch';

import { openEditor } from '../openEditor';
import { NoMatchesView, type PickerProps } from './NoMatchesView';

const openMeme = (memeId: string) => openEditor({ memeId });

export function MemePicker({ query, onClearQuery }: PickerProps) {
  const search = useMemeSearch(query, NO_FILTERS);
  const { memes } = search;
  if (!memes || (memes.length === 0 && search.isOutdated)) return <PendingView query={search} />;
  if (memes.length === 0 && query.trim() !== '')
    return <NoMatchesView title="No memes found" onClearQuery={onClearQuery} />;
  if (memes.length === 0) {
    return (
      <EmptyView
        icon="photo-library"
        title="Nothing to caption yet"
        message="Save a picture, GIF or video to your Library first."
      >
        <ActionButton variant="outlined" label="Go to Library" onPress={() => router.navigate('/')} />
      </EmptyView>
    );
  }
  return (
    <MasonryGrid
      items={memes}
      scrollResetKey={search.searchKey}
      onEndReached={search.loadMore}
      getKey={(meme) => meme.id}
      renderTile={(meme) => <MemeTile meme={meme} onPress={openMeme} />}
    />
  );
}
