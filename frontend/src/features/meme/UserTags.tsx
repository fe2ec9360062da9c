import { MAX_USER_TAG_COUNT } from '@quipstash/core/limits';
import { getTagLabels, type Meme } from '@quipstash/core/models/meme';
import { useState } from 'react';

import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Section } from '@/components/Section';
import { TagSheet } from '@/features/organizing';
import { useEditMemes } from '@/services/hooks/libraryQueries';

export function UserTags({ meme }: { meme: Meme }) {
  const editing = useEditMemes();
  const [isAdding, setIsAdding] = useState(false);
  const closeSheet = () => setIsAdding(false);
  const labels = getTagLabels(meme, 'user');
  return (
    <Section title="Your tags">
      <ChipWrap>
        {labels.map((label) => (
          <ChoiceChip
            key={label}
            label={label}
            trailingIcon="close"
            accessibilityLabel={`Remove ${label}`}
            onPress={() =>
              editing.mutate({ memeIds: [meme.id], operation: { type: 'removeUserTag', label } })
            }
          />
        ))}
        {labels.length < MAX_USER_TAG_COUNT && (
          <ChoiceChip label="Add tag" leadingIcon="add" onPress={() => setIsAdding(true)} />
        )}
      </ChipWrap>
      {isAdding && <TagSheet memeIds={[meme.id]} onAdded={closeSheet} onClose={closeSheet} />}
    </Section>
  );
}
