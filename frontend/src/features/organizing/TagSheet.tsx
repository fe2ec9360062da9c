import { tagLabelSchema } from '@quipstash/core/models/meme';

import { BottomSheet } from '@/components/BottomSheet';
import { SingleFieldForm } from '@/components/SingleFieldForm';
import { useLibrary } from '@/services/hooks/contexts';
import { editMemes } from '@/services/outbox/edits';

export function TagSheet({
  memeIds,
  onAdded,
  onClose,
}: {
  memeIds: string[];
  onAdded(): void;
  onClose(): void;
}) {
  const library = useLibrary();
  return (
    <BottomSheet title="Add a tag" closesOnBackdrop={false} onClose={onClose}>
      <SingleFieldForm
        label="Tag"
        schema={tagLabelSchema}
        submitLabel="Add"
        onSubmit={(label) => editMemes(library, memeIds, { type: 'addUserTag', label }).then(onAdded)}
        inputProps={{ placeholder: 'monday, standup, mum…', autoCapitalize: 'none' }}
      />
    </BottomSheet>
  );
}
