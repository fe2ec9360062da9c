import type { Meme } from '@quipstash/core/models/meme';
import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';
import { CollectionNameForm, useAddToNewCollection } from '@/features/organizing';
import { useCollections, useEditMemes } from '@/services/hooks/libraryQueries';

export function MemeCollections({ meme }: { meme: Meme }) {
  const { data: collections = [] } = useCollections();
  const editing = useEditMemes();
  const addToNewCollection = useAddToNewCollection([meme.id]);
  const [isCreating, setIsCreating] = useState(false);
  const closeSheet = () => setIsCreating(false);
  const isInCollection = (id: string) => meme.collectionItems.some((item) => item.collectionId === id);

  function toggleCollection(collectionId: string): void {
    const type = isInCollection(collectionId) ? 'removeFromCollection' : 'addToCollection';
    editing.mutate({ memeIds: [meme.id], operation: { type, collectionId } });
  }

  return (
    <Section title="Collections">
      <ChipWrap>
        {collections.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            isSelected={isInCollection(id)}
            onPress={() => toggleCollection(id)}
          />
        ))}
        <ChoiceChip
          label="New"
          accessibilityLabel="New collection"
          leadingIcon="add"
          onPress={() => setIsCreating(true)}
        />
      </ChipWrap>
      {isCreating && (
        <BottomSheet title="New collection" closesOnBackdrop={false} onClose={closeSheet}>
          <CollectionNameForm onSubmit={(name) => addToNewCollection(name).then(closeSheet)} />
        </BottomSheet>
      )}
    </Section>
  );
}
