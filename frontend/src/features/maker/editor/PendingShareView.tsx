import type { Meme } from '@quipstash/core/models/meme';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Spinner } from '@/components/Spinner';
import { EmptyView } from '@/components/StatusView';
import { useIsOnline, useLibrary, usePlatform } from '@/services/hooks/contexts';
import { useMeme, usePendingSaves } from '@/services/hooks/libraryQueries';
import { retrySave } from '@/services/outbox/saves';

/** Once `meme` has arrived, downloads it, opens the share sheet and moves on to the meme's screen. */
function useShareOnArrival(meme: Meme | null | undefined): void {
  const { mediaCache } = useLibrary();
  const { shareFile } = usePlatform();
  const downloading = useMutation({ mutationFn: (key: string) => mediaCache.getLocalPath(key) });
  const sharing = useMutation({
    mutationFn: ({ path, mime }: { path: string; mime: string }) => shareFile(path, mime),
  });

  const shareMeme = useEffectEvent(() => {
    if (!meme) return;
    const showMeme = () => router.replace({ pathname: '/meme/[id]', params: { id: meme.id } });
    // A still is never sent unasked in place of the moving picture; the meme's screen explains it.
    if (meme.isFirstFrameFallback) return showMeme();
    // These callbacks are dropped on unmount, so no share sheet opens after the user has left.
    downloading.mutate(meme.mediaKey, {
      onSuccess: (path) => sharing.mutate({ path, mime: meme.mime }, { onSettled: showMeme }),
      onError: showMeme,
    });
  });
  const arrivedMemeId = meme?.id;
  useEffect(() => shareMeme(), [arrivedMemeId]);
}

/** Shown while the server adds captions to a GIF or video that the user wants to share. */
export function PendingShareView({ memeId }: { memeId: string }) {
  const library = useLibrary();
  const isOnline = useIsOnline();
  const { data: meme } = useMeme(memeId);
  const state = usePendingSaves().data?.find(({ request }) => request.id === memeId)?.state;
  const retrying = useMutation({ mutationFn: () => retrySave(library, memeId) });
  useShareOnArrival(meme);

  const libraryButton = (
    <ActionButton variant="outlined" label="Go to Library" onPress={() => router.dismissTo('/')} />
  );
  if (state?.step === 'failed') {
    return (
      <EmptyView icon="error-outline" title={state.failure.message} message={state.failure.detail ?? ''}>
        <ActionButton label="Try again" isBusy={retrying.isPending} onPress={retrying.mutate} />
        {libraryButton}
      </EmptyView>
    );
  }
  if (!isOnline) {
    return (
      <EmptyView
        icon="cloud-off"
        title="Waiting for connection"
        message="GIFs and videos get their captions online. This one will be in your Library once you're back."
      >
        {libraryButton}
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="movie-filter"
      title={meme ? 'Downloading…' : 'Adding captions…'}
      message="Sharing opens as soon as it's ready. You can also leave: it will be in your Library."
    >
      <Spinner />
      {libraryButton}
    </EmptyView>
  );
}
