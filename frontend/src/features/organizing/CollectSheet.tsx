import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { ListRow } from '@/components/ListRow';
import { Card } from '@/components/Section';
import { useCollections, useEditMemes } from '@/services/hooks/libraryQueries';

import { CollectionNameForm } from './CollectionNameForm';
import { useAddToNewCollection } from './useAddToNewCollection';

export function CollectSheet({
  memeIds,
  onAdded,
  onClose,
}: {
  memeIds: string[];
  onAdded(): void;
  onClose(): void;
}) {
  const { data: collections = [] } = useCollections();
  const editing = useEditMemes();
  const addToNewCollection = useAddToNewCollection(memeIds);
  const [isNaming, setIsNaming] = useState(false);

  function addToCollection(collectionId: string): void {
    // The sheet would cover the error toast, so a failure closes it.
    editing.mutate(
      { memeIds, operation: { type: 'addToCollection', collectionId } },
      { onSuccess: onAdded, onError: onClose },
    );
  }

  return (
    <BottomSheet
      title={isNaming ? 'New collection' : 'Add to collection'}
      closesOnBackdrop={!isNaming}
      onClose={onClose}
    >
      {isNaming ? (
        <CollectionNameForm onSubmit={(name) => addToNewCollection(name).then(onAdded)} />
      ) : (
        <Card>
          <ListRow icon="add" label="New collection" onPress={() => setIsNaming(true)} />
          {collections.map(({ id, name }) => (
            <ListRow key={id} icon="folder" label={name} onPress={() => addToCollection(id)} />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}
