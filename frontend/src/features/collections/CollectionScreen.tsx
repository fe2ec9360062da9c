import type { Collection } from '@quipstash/core/models/collection';
import { router } from 'expo-router';
import { useState } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { BottomSheet } from '@/components/BottomSheet';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ScreenHeader';
import { EmptyView, PendingView } from '@/components/StatusView';
import { MasonryGrid, MemeTile } from '@/features/meme-grid';
import { CollectionNameForm, SelectionHeader, useSelection, type Selection } from '@/features/organizing';
import { useLibrary } from '@/services/hooks/contexts';
import { useCollections } from '@/services/hooks/libraryQueries';
import { useMemeSearch } from '@/services/hooks/useMemeSearch';
import { deleteCollection, renameCollection } from '@/services/outbox/edits';
import { goBack } from '@/utils/goBack';

function CollectionHeader({ collection: { id, name } }: { collection: Collection }) {
  const library = useLibrary();
  const [action, setAction] = useState<'rename' | 'delete' | null>(null);
  const closeAction = () => setAction(null);
  return (
    <StackHeader title={name}>
      <IconButton icon="edit" label="Rename collection" onPress={() => setAction('rename')} />
      <IconButton icon="delete-outline" label="Delete collection" onPress={() => setAction('delete')} />
      {action === 'rename' && (
        <BottomSheet title="Rename collection" closesOnBackdrop={false} onClose={closeAction}>
          <CollectionNameForm
            currentName={name}
            onSubmit={(newName) => renameCollection(library, id, newName).then(closeAction)}
          />
        </BottomSheet>
      )}
      {action === 'delete' && (
        <ConfirmDialog
          title={`Delete “${name}”?`}
          message="Its memes stay in your library."
          confirmLabel="Delete"
          onConfirm={() => deleteCollection(library, id).then(goBack)}
          onClose={closeAction}
        />
      )}
    </StackHeader>
  );
}

function CollectionGrid({ collectionId, selection }: { collectionId: string; selection: Selection }) {
  const search = useMemeSearch('', { collectionId, mediaType: null });
  if (!search.memes) return <PendingView query={search} />;
  if (search.memes.length === 0) {
    return (
      <EmptyView
        icon="folder-open"
        title="Nothing in here yet"
        message="In your Library, press and hold a meme to select some, then add them to this collection."
      >
        <ActionButton label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyView>
    );
  }
  return (
    <MasonryGrid
      items={search.memes}
      onEndReached={search.loadMore}
      getKey={({ id }) => id}
      renderTile={(meme) => <MemeTile meme={meme} {...selection.getTileProps(meme.id)} />}
    />
  );
}

export function CollectionScreen({ collectionId }: { collectionId: string }) {
  const collections = useCollections();
  const selection = useSelection();
  const collection = collections.data?.find(({ id }) => id === collectionId);
  if (!collection) {
    return (
      <Screen>
        <StackHeader title="Collection" />
        {collections.data ? (
          <EmptyView
            icon="folder-off"
            title="This collection is gone"
            message="Its memes are still in your library."
          />
        ) : (
          <PendingView query={collections} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} collectionId={collectionId} />
      ) : (
        <CollectionHeader collection={collection} />
      )}
      <CollectionGrid collectionId={collectionId} selection={selection} />
    </Screen>
  );
}
