import { useMutation } from '@tanstack/react-query';
import { sumBy, uniqBy } from 'es-toolkit';

import { Banner } from '@/components/Banner';
import { useLibrary } from '@/services/hooks/contexts';
import { usePendingSaves } from '@/services/hooks/libraryQueries';
import type { PendingSave } from '@/services/outbox/pendingSaves';
import { removeSaves } from '@/services/outbox/saves';
import { formatCount } from '@/utils/format';

function isRunningInBatch({ batch, state }: PendingSave): boolean {
  return batch !== null && state.step !== 'failed';
}

export function BatchBanner() {
  const library = useLibrary();
  const { data: pendingSaves = [] } = usePendingSaves();
  const runningSaves = pendingSaves.filter(isRunningInBatch);
  const runningIds = runningSaves.map((save) => save.request.id);
  const cancelling = useMutation({ mutationFn: () => removeSaves(library, runningIds) });

  if (runningSaves.length === 0) return null;
  const batches = uniqBy(
    runningSaves.flatMap((save) => save.batch ?? []),
    (batch) => batch.id,
  );
  const totalCount = sumBy(batches, (batch) => batch.size);
  return (
    <Banner
      icon="cloud-upload"
      message={`Saving ${formatCount(totalCount, 'meme')}, ${runningSaves.length} to go`}
      progress={1 - runningSaves.length / totalCount}
      action={{ label: 'Cancel', onPress: cancelling.mutate, isBusy: cancelling.isPending }}
    />
  );
}
