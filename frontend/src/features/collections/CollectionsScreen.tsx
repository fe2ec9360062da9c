import { router } from 'expo-router';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { EmptyView, PendingView } from '@/components/StatusView';
import { MasonryGrid, Thumbnail } from '@/features/meme-grid';
import { CollectionNameForm } from '@/features/organizing';
import type { CollectionSummary } from '@/services/database/entityRows';
import { useLibrary } from '@/services/hooks/contexts';
import { useCollections } from '@/services/hooks/libraryQueries';
import { createCollection } from '@/services/outbox/edits';
import { formatCount } from '@/utils/format';

function CollectionCard({
  collection: { id, name, memeCount, coverThumbKey },
}: {
  collection: CollectionSummary;
}) {
  const countText = formatCount(memeCount, 'meme');
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${countText}`}
      onPress={() => router.push({ pathname: '/collection/[id]', params: { id } })}
      className="overflow-hidden rounded-[20px] border border-line bg-card active:opacity-80"
    >
      <View className="aspect-square items-center justify-center bg-raised">
        {coverThumbKey ? (
          <Thumbnail mediaKey={coverThumbKey} contentFit="cover" />
        ) : (
          <Icon name="folder" tone="accent" size={40} />
        )}
      </View>
      <View className="px-3 py-2.5">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="small" tone="quiet">
          {countText}
        </AppText>
      </View>
    </Pressable>
  );
}

function CollectionList({ onCreate }: { onCreate(): void }) {
  const collections = useCollections();
  if (!collections.data) return <PendingView query={collections} />;
  if (collections.data.length === 0) {
    return (
      <EmptyView
        icon="folder"
        title="No collections yet"
        message="Group your favourites. Memes in a collection are always in your keyboard."
      >
        <ActionButton icon="add" label="Create a collection" onPress={onCreate} />
      </EmptyView>
    );
  }
  return (
    <MasonryGrid
      items={collections.data}
      getKey={({ id }) => id}
      renderTile={(collection) => <CollectionCard collection={collection} />}
    />
  );
}

export function CollectionsScreen() {
  const library = useLibrary();
  const [isCreating, setIsCreating] = useState(false);
  const openSheet = () => setIsCreating(true);
  const closeSheet = () => setIsCreating(false);
  return (
    <Screen>
      <TabHeader title="Collections">
        <IconButton isFilled icon="add" label="New collection" onPress={openSheet} />
      </TabHeader>
      <CollectionList onCreate={openSheet} />
      {isCreating && (
        <BottomSheet title="New collection" closesOnBackdrop={false} onClose={closeSheet}>
          <CollectionNameForm onSubmit={(name) => createCollection(library, name).then(closeSheet)} />
        </BottomSheet>
      )}
    </Screen>
  );
}
