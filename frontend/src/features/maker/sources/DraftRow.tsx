import type { Draft } from '@quipstash/core/models/draft';
import { normalizeWhitespace } from '@quipstash/core/models/fields';
import { getCaptionText } from '@quipstash/core/models/meme';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Card } from '@/components/Section';
import { Thumbnail } from '@/features/meme-grid';
import { listDrafts } from '@/services/drafts/draftRows';
import { useLibrary } from '@/services/hooks/contexts';

import { openEditor } from '../openEditor';
import { useBasePicture } from '../useBasePicture';

function DraftCard({ draft, onDelete }: { draft: Draft; onDelete(): void }) {
  const { data: base } = useBasePicture(draft);
  const text = normalizeWhitespace(getCaptionText({ composition: draft }));
  return (
    <Card className="w-72 flex-row items-center">
      <Pressable
        role="button"
        aria-label={`Continue draft: ${text}`}
        onPress={() => openEditor({ draftId: draft.id })}
        className="flex-1 flex-row items-center gap-3 py-2 pl-2 active:opacity-60"
      >
        <View className="size-12 items-center justify-center overflow-hidden rounded-xl bg-raised">
          {base && <Thumbnail mediaKey={base.thumbKey} contentFit="cover" />}
          {base === null && <Icon name="hide-image" tone="quiet" />}
        </View>
        <View className="flex-1">
          <AppText variant="overline" tone="link">
            Draft
          </AppText>
          <AppText variant="smallStrong" numberOfLines={1}>
            {text}
          </AppText>
        </View>
      </Pressable>
      <IconButton icon="close" tone="quiet" label={`Delete draft: ${text}`} onPress={onDelete} />
    </Card>
  );
}

export function DraftRow() {
  const { database, drafts: draftService } = useLibrary();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const { data: drafts = [] } = useQuery({ queryKey: ['drafts'], queryFn: () => listDrafts(database) });
  // Drafts are outside the account's change sequence, so nothing announces those of another device.
  useFocusEffect(draftService.requestRun);

  return (
    <View>
      {drafts.length > 0 && (
        <FlatList
          horizontal
          data={drafts}
          renderItem={({ item }) => <DraftCard draft={item} onDelete={() => setDeletingId(item.id)} />}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-2 px-4 py-1"
        />
      )}
      {deletingId !== null && (
        <ConfirmDialog
          title="Delete this draft?"
          message="Its captions will be lost. The picture stays."
          confirmLabel="Delete"
          onConfirm={() => draftService.deleteDraft(deletingId)}
          onClose={() => setDeletingId(null)}
        />
      )}
    </View>
  );
}
