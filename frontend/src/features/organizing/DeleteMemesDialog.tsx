import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useLibrary } from '@/services/hooks/contexts';
import { editMemes } from '@/services/outbox/edits';

export function DeleteMemesDialog({
  memeIds,
  onDeleted,
  onClose,
}: {
  memeIds: string[];
  onDeleted(): void;
  onClose(): void;
}) {
  const library = useLibrary();
  const isSingle = memeIds.length === 1;
  return (
    <ConfirmDialog
      title={isSingle ? 'Delete this meme?' : `Delete ${memeIds.length} memes?`}
      message={`${isSingle ? 'It goes' : 'They go'} from your library, your collections and the keyboard, on every device. This can't be undone.`}
      confirmLabel="Delete"
      onConfirm={() => editMemes(library, memeIds, { type: 'delete' }).then(onDeleted)}
      onClose={onClose}
    />
  );
}
