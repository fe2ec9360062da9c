import { findLinkInText } from '@quipstash/core/links/findLinkInText';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ErrorText } from '@/components/ErrorText';
import { ListRow } from '@/components/ListRow';
import { Card } from '@/components/Section';
import { useLibrary } from '@/services/hooks/contexts';
import type { SavedShare } from '@/services/share/inboxEntries';
import { describeError } from '@/utils/describeError';
import { formatCount, formatUrl } from '@/utils/format';

function describeShare({ manifest: { files, text }, pendingIds }: SavedShare): string {
  if (files.length === 0) return formatUrl(findLinkInText(text ?? '') ?? 'Text');
  const onlyName = files.length === 1 ? files[0]?.name : null;
  return onlyName ?? formatCount(pendingIds.length, 'file');
}

export function UnclaimedSharesSheet({ shares, onClose }: { shares: SavedShare[]; onClose(): void }) {
  const { shareInbox } = useLibrary();
  const decision = useMutation({
    mutationFn: (choice: 'add' | 'discard') =>
      choice === 'add' ? shareInbox.claimShares(shares) : shareInbox.discardShares(shares),
    onSuccess: onClose,
    meta: { hasInlineError: true },
  });
  const pendingChoice = decision.isPending ? decision.variables : null;
  return (
    <BottomSheet title="Add to your library?" onClose={onClose}>
      <AppText tone="quiet">
        Shared to Quipstash on this phone while you were signed out. Nothing is uploaded until you add it.
      </AppText>
      <Card className="py-1">
        {shares.map((share) => (
          <ListRow
            key={share.directory}
            icon={share.manifest.files.length > 0 ? 'photo-library' : 'link'}
            label={describeShare(share)}
            description={format(share.manifest.createdAt, 'PP, p')}
          />
        ))}
      </Card>
      <ErrorText message={decision.error ? describeError(decision.error) : undefined} />
      <View className="gap-2">
        <ActionButton
          label="Add to my library"
          isBusy={pendingChoice === 'add'}
          isDisabled={pendingChoice === 'discard'}
          onPress={() => decision.mutate('add')}
        />
        <ActionButton
          variant="outlined"
          icon="delete-outline"
          label="Discard"
          isBusy={pendingChoice === 'discard'}
          isDisabled={pendingChoice === 'add'}
          onPress={() => decision.mutate('discard')}
        />
      </View>
    </BottomSheet>
  );
}
