import { pastedLinkSchema } from '@quipstash/core/links/findLinkInText';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { ErrorText } from '@/components/ErrorText';
import { ListRow } from '@/components/ListRow';
import { Card } from '@/components/Section';
import { SingleFieldForm } from '@/components/SingleFieldForm';
import { usePlatform } from '@/services/hooks/contexts';
import type { PickedBatch } from '@/services/outbox/pickedFiles';
import { describeError } from '@/utils/describeError';
import { formatCount } from '@/utils/format';

import { LimitedGallery } from './LimitedGallery';
import type { AddFlow, AddStep } from './useAddFlow';

const STEP_TITLES: Record<AddStep['name'], string> = {
  choices: 'Add memes',
  link: 'Paste link',
  galleryDenied: 'Photo access is off',
  galleryLimited: 'Your selected photos',
  overQuota: 'Not enough auto-tags',
  failed: "Couldn't add these",
};

function describeQuotaShortfall({ files, autoTagCount }: PickedBatch): string {
  const outcome =
    autoTagCount === 0
      ? "You have no auto-tags left this month, so these won't be tagged yet."
      : `You have ${formatCount(autoTagCount, 'auto-tag')} left this month, so only the newest ${autoTagCount} of these ${files.length} will be tagged.`;
  return `${outcome} All of them are saved. Tag the rest after the 1st, or at once with Pro.`;
}

function StepContent({ step, flow }: { step: AddStep; flow: AddFlow }) {
  const { openAppSettings } = usePlatform();
  switch (step.name) {
    case 'choices':
      return (
        <Card className="py-1">
          <ListRow
            icon="link"
            label="Paste link"
            description="Reddit, X, TikTok and more"
            onPress={flow.openLinkForm}
          />
          <ListRow
            icon="photo-library"
            label="Gallery"
            description="Pictures, GIFs and videos"
            onPress={flow.openGallery}
          />
          <ListRow
            icon="folder-open"
            label="Files"
            description="Downloads and cloud drives"
            onPress={flow.openFiles}
          />
        </Card>
      );
    case 'link':
      return (
        <SingleFieldForm
          label="Link"
          schema={pastedLinkSchema}
          initialValue={step.clipboardUrl}
          submitLabel="Save"
          onSubmit={flow.saveLink}
          inputProps={{
            autoFocus: step.clipboardUrl === '',
            placeholder: 'https://',
            inputMode: 'url',
            autoCapitalize: 'none',
            autoCorrect: false,
            selectTextOnFocus: true,
          }}
        />
      );
    case 'galleryDenied':
      return (
        <>
          <AppText tone="quiet">
            To add memes from your gallery, allow photo access in Settings. Quipstash only saves the items you
            pick.
          </AppText>
          <View className="gap-2">
            <ActionButton icon="settings" label="Open Settings" onPress={() => void openAppSettings()} />
            <ActionButton variant="outlined" label="Try again" onPress={flow.openGallery} />
          </View>
        </>
      );
    case 'galleryLimited':
      return <LimitedGallery onSave={flow.saveLimitedItems} />;
    case 'overQuota':
      return (
        <>
          <AppText tone="quiet">{describeQuotaShortfall(step.batch)}</AppText>
          <ActionButton
            label={`Save ${formatCount(step.batch.files.length, 'meme')}`}
            onPress={() => flow.confirmBatch(step.batch)}
          />
        </>
      );
    case 'failed':
      return (
        <>
          <ErrorText message={describeError(step.error)} />
          <ActionButton variant="outlined" label="Try again" onPress={flow.openChoices} />
        </>
      );
  }
}

export function AddSheet({ flow }: { flow: AddFlow }) {
  const { step } = flow;
  if (!step) return null;
  return (
    <BottomSheet
      title={STEP_TITLES[step.name]}
      closesOnBackdrop={step.name !== 'link' && step.name !== 'overQuota'}
      onClose={flow.closeSheet}
    >
      <StepContent step={step} flow={flow} />
    </BottomSheet>
  );
}
