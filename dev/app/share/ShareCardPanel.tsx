import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { ErrorText } from '@/components/ErrorText';
import { FormInput } from '@/components/FormInput';
import { Card, Section } from '@/components/Section';
import { usePlatform, useSessionState } from '@/services/hooks/contexts';
import type { PickedFile } from '@/services/platform/mediaPicker';
import { formatCount } from '@/utils/format';

import { readShareAccount, writeShare } from '../../shared/fakeShareCard';

const ACCOUNT_POLL_INTERVAL_MS = 500;
const NO_COLLECTION = { id: null, name: 'None' };

/** Like the native cards, it knows the user and the collections only from the published account file. */
export function ShareCardPanel() {
  const platform = usePlatform();
  const sessionState = useSessionState();
  const { control, getValues, reset, formState } = useForm({ defaultValues: { text: '' } });
  const [files, setFiles] = useState<PickedFile[]>([]);
  const [collectionId, setCollectionId] = useState<string | null>(null);
  const { data: account } = useQuery({
    queryKey: ['shareAccount'],
    queryFn: () => readShareAccount(platform.files),
    refetchInterval: ACCOUNT_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const saving = useMutation({
    mutationFn: () => writeShare(platform, { text: getValues('text'), files, collectionId }),
    onSuccess() {
      reset();
      setFiles([]);
      // Stands in for the app's return to the foreground.
      if (sessionState.status === 'signedIn') sessionState.library.shareInbox.requestRun();
    },
  });
  const isEmpty = !formState.isDirty && files.length === 0;

  return (
    <Section title="Share card">
      <Card className="gap-3 p-4">
        <FormInput control={control} name="text" label="Shared link or text" autoCapitalize="none" />
        <ActionButton
          variant="outlined"
          icon="attach-file"
          label={files.length > 0 ? `${formatCount(files.length, 'file')} attached` : 'Attach files'}
          onPress={() => void platform.mediaPicker.pickFiles().then(setFiles)}
        />
        {account && account.collections.length > 0 && (
          <ChipWrap>
            {[NO_COLLECTION, ...account.collections].map(({ id, name }) => (
              <ChoiceChip
                key={id}
                label={name}
                isSelected={id === collectionId}
                onPress={() => setCollectionId(id)}
              />
            ))}
          </ChipWrap>
        )}
        <ActionButton
          label="Save to the inbox"
          isDisabled={isEmpty}
          isBusy={saving.isPending}
          onPress={saving.mutate}
        />
        <ErrorText message={saving.error?.message} />
        {saving.isSuccess && isEmpty && (
          <AppText variant="small" tone="quiet" className="text-center">
            Saved
          </AppText>
        )}
      </Card>
    </Section>
  );
}
