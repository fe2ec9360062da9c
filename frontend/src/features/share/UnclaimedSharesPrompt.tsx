import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { useLibrary } from '@/services/hooks/contexts';
import { countPendingItems, type SavedShare } from '@/services/share/inboxEntries';
import { describeError } from '@/utils/describeError';
import { formatCount } from '@/utils/format';

import { UnclaimedSharesSheet } from './UnclaimedSharesSheet';

/** Shows what is waiting in the share inbox: for the user's consent, or for another attempt. */
export function UnclaimedSharesPrompt() {
  const { shareInbox } = useLibrary();
  const { data: inbox } = useQuery({ queryKey: ['saves', 'inbox'], queryFn: shareInbox.getState });
  const retrying = useMutation({ mutationFn: shareInbox.runNow });
  // A snapshot, so that the answer covers only the shares that the user has seen.
  const [reviewedShares, setReviewedShares] = useState<SavedShare[] | null>(null);
  if (!inbox) return null;

  const { unclaimedShares, errors } = inbox;
  const unclaimedCount = countPendingItems(unclaimedShares);
  return (
    <>
      {unclaimedCount > 0 && (
        <Banner
          icon="move-to-inbox"
          message={`${formatCount(unclaimedCount, 'item')} shared while you were signed out`}
          action={{ label: 'Review', onPress: () => setReviewedShares(unclaimedShares) }}
        />
      )}
      {errors.length > 0 && (
        <Banner
          icon="error-outline"
          message={`Something you shared isn’t saved yet. ${describeError(errors[0], 'It’s still on this phone.')}`}
          action={{ label: 'Retry', onPress: retrying.mutate, isBusy: retrying.isPending }}
        />
      )}
      {reviewedShares && (
        <UnclaimedSharesSheet shares={reviewedShares} onClose={() => setReviewedShares(null)} />
      )}
    </>
  );
}
