import { getTagLabels, type Meme, type TagCategory, type TagStatus } from '@quipstash/core/models/meme';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText, type TextTone } from '@/components/AppText';
import { ChipWrap, ChoiceChip } from '@/components/ChoiceChip';
import { Card } from '@/components/Section';
import { useEditMemes } from '@/services/hooks/libraryQueries';
import { startSearch } from '@/store/searchSlice';
import { useAppDispatch } from '@/store/store';

const GROUPS: { category: TagCategory; title: string; tone: TextTone }[] = [
  { category: 'topic', title: 'Topic', tone: 'content' },
  { category: 'mood', title: 'Mood', tone: 'link' },
  { category: 'situation', title: 'Situation', tone: 'violet' },
];

const STATUS_MESSAGES: Record<TagStatus, string | null> = {
  pending: 'Waiting to be tagged…',
  tagging: 'Tagging…',
  tagged: null,
  skipped_quota:
    'Not tagged, because your auto-tags for the month were used up. Your own tags and title still find it.',
  failed: "Tagging didn't work, and it wasn't counted. Tap Re-tag to try again.",
};

export function AutoTagsCard({ meme }: { meme: Meme }) {
  const dispatch = useAppDispatch();
  const editing = useEditMemes();
  const [isRemoving, setIsRemoving] = useState(false);
  const groups = GROUPS.map((group) => ({ ...group, labels: getTagLabels(meme, group.category) })).filter(
    ({ labels }) => labels.length > 0,
  );
  const statusMessage = meme.duplicateOfId
    ? 'This looks like a meme you already saved. It gets tagged if you keep both.'
    : STATUS_MESSAGES[meme.tagStatus];
  if (groups.length === 0 && statusMessage === null) return null;

  function searchTag(label: string): void {
    dispatch(startSearch(label));
    router.dismissTo('/');
  }

  function removeTag(label: string): void {
    editing.mutate({ memeIds: [meme.id], operation: { type: 'removeAutoTag', label } });
  }

  return (
    <Card className="px-4 pt-2">
      {statusMessage !== null && (
        <AppText aria-live="polite" variant="small" tone="quiet" className="pb-4 pt-2">
          {statusMessage}
        </AppText>
      )}
      {groups.map(({ category, title, tone, labels }) => (
        <View key={category} role="group" aria-label={title} className="flex-row gap-2">
          <AppText variant="overline" tone="quiet" maxFontSizeMultiplier={1.3} className="min-w-20 pt-3.5">
            {title}
          </AppText>
          <ChipWrap>
            {labels.map((label) =>
              isRemoving ? (
                <ChoiceChip
                  key={label}
                  label={label}
                  tone={tone}
                  trailingIcon="close"
                  accessibilityLabel={`Remove ${label}`}
                  onPress={() => removeTag(label)}
                />
              ) : (
                <ChoiceChip
                  key={label}
                  label={label}
                  tone={tone}
                  accessibilityLabel={`Search for ${label}`}
                  onPress={() => searchTag(label)}
                />
              ),
            )}
          </ChipWrap>
        </View>
      ))}
      {groups.length > 0 && (
        <ActionButton
          variant="text"
          label={isRemoving ? 'Done' : 'Remove a wrong tag'}
          className="-mr-4 self-end"
          onPress={() => setIsRemoving(!isRemoving)}
        />
      )}
    </Card>
  );
}
