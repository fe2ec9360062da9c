import { useLibrary } from '@/services/hooks/contexts';
import { createCollection, editMemes } from '@/services/outbox/edits';

export function useAddToNewCollection(memeIds: string[]): (name: string) => Promise<void> {
  const library = useLibrary();
  return async (name) =>
    editMemes(library, memeIds, {
      type: 'addToCollection',
      collectionId: await createCollection(library, name),
    });
}
