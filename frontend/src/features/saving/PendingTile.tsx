import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Spinner } from '@/components/Spinner';
import type { SaveFailure } from '@/services/database/saveRows';
import { useIsOnline, useLibrary } from '@/services/hooks/contexts';
import type { PendingSave } from '@/services/outbox/pendingSaves';
import { removeSaves, retrySave } from '@/services/outbox/saves';
import { formatUrl } from '@/utils/format';

function describeActivity({ request, state }: PendingSave): string {
  if (state.step === 'copying') return 'Adding…';
  if (state.step === 'uploadingElsewhere') return 'Uploading from another device…';
  if (request.sizeBytes === null) return 'Fetching link…';
  if (state.step === 'uploading') return state.progress === undefined ? 'Waiting to upload' : 'Uploading…';
  return request.isCaptionOverlay ? 'Adding captions…' : 'Saving…';
}

function ActivityContent({ save }: { save: PendingSave }) {
  const isActive = useIsOnline() || save.state.step === 'copying';
  const progress = save.state.step === 'uploading' ? (save.state.progress ?? 0) : 0;
  return (
    <>
      {isActive ? <Spinner /> : <Icon name="cloud-off" tone="quiet" />}
      <AppText variant="small" tone="quiet" className="text-center">
        {isActive ? describeActivity(save) : 'Waiting for connection'}
      </AppText>
      {progress > 0 && <ProgressBar label="Upload" fraction={progress} />}
    </>
  );
}

function FailureContent({ failure }: { failure: SaveFailure }) {
  return (
    <>
      <Icon name="error-outline" tone="danger" />
      <AppText variant="smallStrong" className="text-center">
        {failure.message}
      </AppText>
      {failure.detail !== null && (
        <AppText variant="small" tone="quiet" className="text-center">
          {failure.detail}
        </AppText>
      )}
    </>
  );
}

export function PendingTile({ save }: { save: PendingSave }) {
  const library = useLibrary();
  const { request, state, fileName } = save;
  const retrying = useMutation({ mutationFn: () => retrySave(library, request.id) });
  const removing = useMutation({ mutationFn: () => removeSaves(library, [request.id]) });
  const sourceName = request.url ? formatUrl(request.url) : fileName;

  return (
    <View
      testID="pending-tile"
      className={`min-h-40 items-center justify-center gap-1.5 rounded-2xl border bg-card px-2 py-4 ${state.step === 'failed' ? 'border-danger' : 'border-dashed border-line'}`}
    >
      {state.step === 'failed' ? <FailureContent failure={state.failure} /> : <ActivityContent save={save} />}
      {sourceName !== null && (
        <AppText variant="caption" tone="quiet" numberOfLines={1} className="max-w-full">
          {sourceName}
        </AppText>
      )}
      {state.step === 'failed' ? (
        <View className="flex-row flex-wrap justify-center gap-x-1">
          {state.canRetry && <ChoiceChip tone="link" label="Retry" onPress={retrying.mutate} />}
          <ChoiceChip label="Remove" onPress={removing.mutate} />
        </View>
      ) : (
        <View className="absolute right-0 top-0">
          <IconButton icon="close" tone="quiet" label="Cancel this save" onPress={removing.mutate} />
        </View>
      )}
    </View>
  );
}
