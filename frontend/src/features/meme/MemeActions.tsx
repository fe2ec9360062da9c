import type { Meme } from '@quipstash/core/models/meme';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { useLibrary, usePlatform } from '@/services/hooks/contexts';
import { useEditMemes, useQuotaStatus } from '@/services/hooks/libraryQueries';
import { useAppDispatch } from '@/store/store';
import { showToast } from '@/store/toastSlice';

export function MemeActions({ meme }: { meme: Meme }) {
  const { mediaCache } = useLibrary();
  const { shareFile } = usePlatform();
  const dispatch = useAppDispatch();
  const { data: quota } = useQuotaStatus();
  const editing = useEditMemes();
  const sharing = useMutation({
    mutationFn: async () => shareFile(await mediaCache.getLocalPath(meme.mediaKey), meme.mime),
  });

  function retagMeme(): void {
    if (quota?.remaining === 0)
      dispatch(showToast('Out of auto-tags. They refill on the 1st, and Pro has no limit.'));
    else editing.mutate({ memeIds: [meme.id], operation: { type: 'retag' } });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton
        icon="ios-share"
        label="Share"
        className="grow"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <ActionButton
        variant="outlined"
        label="Edit in Maker"
        className="grow"
        onPress={() => router.push({ pathname: '/editor', params: { memeId: meme.id } })}
      />
      <ActionButton
        variant="outlined"
        label="Re-tag"
        className="grow"
        isDisabled={meme.tagStatus === 'pending' || meme.tagStatus === 'tagging'}
        onPress={retagMeme}
      />
    </View>
  );
}
