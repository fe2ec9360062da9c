import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { EmptyView } from '@/components/StatusView';
import { SelectionHeader, useSelection } from '@/features/organizing';
import { AddSheet, BatchBanner, DuplicateBanner, useAddFlow } from '@/features/saving';
import { UnclaimedSharesPrompt } from '@/features/share';

import { LibraryGrid } from './LibraryGrid';
import { QuotaBanner } from './QuotaBanner';
import { SearchControls } from './SearchControls';
import { useActiveSearch } from './useActiveSearch';

export function LibraryScreen() {
  const { query, filters } = useActiveSearch();
  const selection = useSelection();
  const addFlow = useAddFlow(filters.collectionId);

  const emptyLibrary = (
    <EmptyView
      icon="add-reaction"
      title="No memes yet"
      message="Save your first one and Quipstash tags it for you."
    >
      <ActionButton icon="link" label="Paste link" onPress={addFlow.openLinkForm} />
      <ActionButton variant="outlined" icon="photo-library" label="Gallery" onPress={addFlow.openGallery} />
      <ActionButton
        variant="text"
        icon="keyboard"
        label="Set up the keyboard"
        onPress={() => router.push('/keyboard-setup')}
      />
    </EmptyView>
  );

  return (
    <Screen>
      {selection.isActive ? (
        <SelectionHeader selection={selection} collectionId={filters.collectionId} />
      ) : (
        <TabHeader title="Library">
          <IconButton isFilled icon="add" label="Add memes" onPress={addFlow.openChoices} />
        </TabHeader>
      )}
      <SearchControls query={query} filters={filters} />
      {/* Several banners at a large text size would otherwise leave no room for the grid. */}
      <ScrollView
        className="max-h-[30%] grow-0"
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
      >
        <UnclaimedSharesPrompt />
        <BatchBanner />
        <DuplicateBanner />
        <QuotaBanner />
      </ScrollView>
      <LibraryGrid query={query} filters={filters} selection={selection} emptyLibrary={emptyLibrary} />
      <AddSheet flow={addFlow} />
    </Screen>
  );
}
