import type { Layer } from '@quipstash/core/models/draft';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLibrary } from '@/services/hooks/contexts';
import type { EditorSession } from '@/services/maker/openEditorSession';
import { useAppSelector } from '@/store/store';

/** Stores the draft after every change. Opening a picture without changing it leaves no draft. */
export function useAutosave({ draftId, composition }: EditorSession): void {
  const { drafts } = useLibrary();
  const currentLayers = useAppSelector(({ editor }) => editor.present.layers);
  const isEdited = useAppSelector(({ editor }) => editor.past.length + editor.future.length > 0);
  const { mutate: saveLayers } = useMutation({
    mutationFn: (layers: Layer[]) => drafts.saveDraft(draftId, { ...composition, layers }),
    gcTime: 0,
  });
  useEffect(() => {
    if (isEdited) saveLayers(currentLayers);
  }, [currentLayers, isEdited, saveLayers]);
}
