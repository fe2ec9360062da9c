// Each query key starts with the `ChangeTopic` that makes it stale.
import { MINUTE_MS } from '@quipstash/core/clock';
import { getQuotaStatus } from '@quipstash/core/quota';
import type { MemeOperation } from '@quipstash/core/sync/edits';
import { useMutation, useQuery } from '@tanstack/react-query';

import { listCollectionSummaries } from '../database/entityRows';
import { countMemesWithStatus, getMeme, listDuplicatePairs } from '../database/memeReads';
import { getProperty } from '../database/properties';
import { editMemes } from '../outbox/edits';
import { listPendingSaves } from '../outbox/pendingSaves';
import { useLibrary } from './contexts';

/** The data is null until the first sync. */
export function useUser() {
  const { database } = useLibrary();
  return useQuery({ queryKey: ['user'], queryFn: () => getProperty(database, 'user') });
}

export function useQuotaStatus() {
  const { database, platform } = useLibrary();
  return useQuery({
    queryKey: ['user', 'quota'],
    async queryFn() {
      const user = await getProperty(database, 'user');
      return user && getQuotaStatus(user, platform.clock.now());
    },
    // A period starts and Pro expires without any change to the stored user.
    refetchInterval: MINUTE_MS,
  });
}

export function useMeme(id: string) {
  const { database } = useLibrary();
  return useQuery({ queryKey: ['memes', 'detail', id], queryFn: () => getMeme(database, id) });
}

export function useCollections() {
  const { database, userId } = useLibrary();
  return useQuery({
    queryKey: ['memes', 'collections'],
    queryFn: () => listCollectionSummaries(database, userId),
  });
}

export function useTaggingCounts() {
  const { database } = useLibrary();
  return useQuery({
    queryKey: ['memes', 'taggingCounts'],
    queryFn: async () => ({
      skippedCount: await countMemesWithStatus(database, 'skipped_quota'),
      taggingCount: await countMemesWithStatus(database, 'tagging'),
    }),
  });
}

export function useDuplicatePairs() {
  const { database } = useLibrary();
  return useQuery({ queryKey: ['memes', 'duplicates'], queryFn: () => listDuplicatePairs(database) });
}

export function usePendingSaves() {
  const { database, uploader } = useLibrary();
  return useQuery({ queryKey: ['saves', 'pending'], queryFn: () => listPendingSaves(database, uploader) });
}

export function useEditMemes() {
  const library = useLibrary();
  return useMutation({
    mutationFn: ({ memeIds, operation }: { memeIds: string[]; operation: MemeOperation }) =>
      editMemes(library, memeIds, operation),
  });
}
