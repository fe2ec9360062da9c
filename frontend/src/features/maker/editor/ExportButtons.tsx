import { RefusalError } from '@quipstash/core/errors';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { useBottomPadding } from '@/components/Screen';
import { useLibrary, usePlatform } from '@/services/hooks/contexts';
import { readStillBytes, type BasePicture } from '@/services/maker/basePicture';
import type { EditorSession } from '@/services/maker/openEditorSession';
import { saveMadeMeme, type ExportedImage } from '@/services/maker/saveMadeMeme';
import { shareExportedImage } from '@/services/maker/shareExportedImage';
import { startSearch } from '@/store/searchSlice';
import { useAppDispatch } from '@/store/store';
import { showToast } from '@/store/toastSlice';

import { exportImage } from '../rendering/exportImage';
import type { CanvasLayer } from './useCanvasLayers';

function getExportableCaptions(canvasLayers: CanvasLayer[]): CanvasLayer[] {
  const captions = canvasLayers.filter(({ isEmpty }) => !isEmpty);
  if (captions.length === 0) throw new RefusalError('invalid-argument', 'Type a caption first');
  const overflowing = captions.find(({ isOverflowing }) => isOverflowing);
  if (overflowing)
    throw new RefusalError(
      'invalid-argument',
      `Text ${overflowing.index + 1} is too long for this picture`,
      'Shorten it first.',
    );
  return captions;
}

interface ExportButtonsProps {
  session: EditorSession;
  base: BasePicture;
  canvasLayers: CanvasLayer[];
  /** Called for a GIF or video, which can be shared only after the server has rendered it. */
  onShareQueued(memeId: string): void;
}

export function ExportButtons({ session, base, canvasLayers, onShareQueued }: ExportButtonsProps) {
  const library = useLibrary();
  const platform = usePlatform();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomPadding();

  async function renderImage(): Promise<ExportedImage> {
    const captions = getExportableCaptions(canvasLayers);
    const baseBytes = base.mediaType === 'image' ? await readStillBytes(library, base) : null;
    return exportImage(baseBytes, base, captions);
  }

  async function saveImage(image: ExportedImage): Promise<string> {
    const layers = canvasLayers.map(({ layer }) => layer);
    const memeId = await saveMadeMeme(library, { ...session.composition, layers }, image);
    await library.drafts.deleteDraft(session.draftId);
    // The Library's search and filters could hide the new meme.
    dispatch(startSearch(''));
    return memeId;
  }

  const saving = useMutation({ mutationFn: async () => saveImage(await renderImage()) });
  const sharing = useMutation({
    async mutationFn() {
      const image = await renderImage();
      if (image.isCaptionOverlay) onShareQueued(await saveImage(image));
      else await shareExportedImage(platform, image);
    },
  });

  function showLibrary(): void {
    // A GIF or video is not ready yet; its pending tile says so.
    if (base.mediaType === 'image') dispatch(showToast('Saved to your library'));
    router.dismissTo('/');
  }

  return (
    <View className="flex-row gap-2 px-4 pt-2" style={{ paddingBottom }}>
      <ActionButton
        label="Save to library"
        className="flex-1"
        isBusy={saving.isPending || saving.isSuccess}
        isDisabled={sharing.isPending}
        onPress={() => saving.mutate(undefined, { onSuccess: showLibrary })}
      />
      <ActionButton
        variant="outlined"
        icon="ios-share"
        label="Share"
        isBusy={sharing.isPending}
        isDisabled={saving.isPending || saving.isSuccess}
        onPress={sharing.mutate}
      />
    </View>
  );
}
