import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useEditMemes } from '@/services/hooks/libraryQueries';
import { useAppDispatch } from '@/store/store';
import { showToast } from '@/store/toastSlice';
import { formatCount } from '@/utils/format';

import { CollectSheet } from './CollectSheet';
import { DeleteMemesDialog } from './DeleteMemesDialog';
import { TagSheet } from './TagSheet';
import type { Selection } from './useSelection';

/** `collectionId` is the collection that the grid is filtered by. */
export function SelectionHeader({
  selection,
  collectionId,
}: {
  selection: Selection;
  collectionId: string | null;
}) {
  const { memeIds, clearSelection } = selection;
  const dispatch = useAppDispatch();
  const editing = useEditMemes();
  const [action, setAction] = useState<'collect' | 'tag' | 'delete' | null>(null);
  const closeAction = () => setAction(null);

  function finishAction(verb: string): void {
    dispatch(showToast(`${verb} ${formatCount(memeIds.length, 'meme')}`));
    clearSelection();
  }

  function removeFromCollection(id: string): void {
    editing.mutate(
      { memeIds, operation: { type: 'removeFromCollection', collectionId: id } },
      { onSuccess: () => finishAction('Removed') },
    );
  }

  return (
    <View className="min-h-[68px] flex-row items-center px-1.5">
      <IconButton icon="close" label="Cancel selection" onPress={clearSelection} />
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="flex-1"
      >
        {memeIds.length} selected
      </AppText>
      {collectionId !== null && (
        <IconButton
          icon="folder-off"
          label="Remove from collection"
          onPress={() => removeFromCollection(collectionId)}
        />
      )}
      <IconButton icon="create-new-folder" label="Add to collection" onPress={() => setAction('collect')} />
      <IconButton icon="sell" label="Add tag" onPress={() => setAction('tag')} />
      <IconButton icon="delete-outline" label="Delete" onPress={() => setAction('delete')} />
      {action === 'collect' && (
        <CollectSheet memeIds={memeIds} onAdded={() => finishAction('Added')} onClose={closeAction} />
      )}
      {action === 'tag' && (
        <TagSheet memeIds={memeIds} onAdded={() => finishAction('Tagged')} onClose={closeAction} />
      )}
      {action === 'delete' && (
        <DeleteMemesDialog
          memeIds={memeIds}
          onDeleted={() => finishAction('Deleted')}
          onClose={closeAction}
        />
      )}
    </View>
  );
}
