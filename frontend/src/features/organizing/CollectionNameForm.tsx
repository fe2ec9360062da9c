import { collectionNameSchema } from '@quipstash/core/models/collection';

import { SingleFieldForm } from '@/components/SingleFieldForm';

/** Renames when `currentName` is given, and otherwise creates. */
export function CollectionNameForm({
  currentName,
  onSubmit,
}: {
  currentName?: string;
  onSubmit(name: string): Promise<unknown>;
}) {
  return (
    <SingleFieldForm
      label="Name"
      schema={collectionNameSchema}
      initialValue={currentName}
      submitLabel={currentName === undefined ? 'Create' : 'Save'}
      onSubmit={onSubmit}
      inputProps={{ placeholder: 'Reactions, Work, Group chat…' }}
    />
  );
}
