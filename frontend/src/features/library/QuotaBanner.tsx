import { tagSkippedEndpoint } from '@quipstash/core/api/tagging';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { useLibrary } from '@/services/hooks/contexts';
import { useQuotaStatus, useTaggingCounts } from '@/services/hooks/libraryQueries';
import type { Library } from '@/services/session/library';
import { formatCount } from '@/utils/format';

/** Returns how many memes were queued. */
async function tagSkippedMemes({ platform, sync }: Library): Promise<number> {
  let totalCount = 0;
  let queuedCount: number;
  do {
    ({ queuedCount } = await platform.server.api.call(tagSkippedEndpoint, null));
    totalCount += queuedCount;
  } while (queuedCount > 0);
  await sync.runNow();
  return totalCount;
}

export function QuotaBanner() {
  const library = useLibrary();
  const { data: quota } = useQuotaStatus();
  const { data: counts } = useTaggingCounts();
  const tagging = useMutation({ mutationFn: () => tagSkippedMemes(library) });
  if (!quota || !counts) return null;

  const { skippedCount, taggingCount } = counts;
  if (tagging.data && taggingCount > 0) {
    return (
      <Banner
        icon="auto-awesome"
        message={`Tagging, ${taggingCount} to go`}
        progress={1 - taggingCount / tagging.data}
      />
    );
  }
  if (skippedCount === 0) return null;
  if (quota.remaining === 0) {
    return (
      <Banner
        icon="auto-awesome"
        message={`Out of auto-tags until the 1st. ${formatCount(skippedCount, 'meme')} skipped.`}
        action={{ label: 'Upgrade', onPress: () => router.push('/upgrade') }}
      />
    );
  }
  return (
    <Banner
      icon="auto-awesome"
      message={`${formatCount(skippedCount, 'meme')} not tagged yet`}
      action={{ label: 'Tag skipped', onPress: tagging.mutate, isBusy: tagging.isPending }}
    />
  );
}
