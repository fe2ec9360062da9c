import { useQuery } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SelectionMark } from '@/components/SelectionMark';
import { PendingView } from '@/components/StatusView';
import { usePlatform } from '@/services/hooks/contexts';
import { formatCount } from '@/utils/format';

/** The system's "select more" picker does not report when it closes, so the list is polled. */
const POLL_INTERVAL_MS = 1500;

export function LimitedGallery({ onSave }: { onSave(itemIds: string[]): void }) {
  const { mediaPicker } = usePlatform();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const gallery = useQuery({
    queryKey: ['limitedGallery'],
    queryFn: mediaPicker.listLimitedItems,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const items = gallery.data;
  if (!items) return <PendingView query={gallery} />;
  const selectedIds = toggledIds.filter((id) => items.some((item) => item.id === id));

  return (
    <>
      <AppText tone="quiet">
        Quipstash can see only the {formatCount(items.length, 'item')} you selected. Tap the ones to save.
      </AppText>
      <View className="-m-1 flex-row flex-wrap">
        {items.map(({ id, thumbnailUri, isVideo }, index) => (
          <View key={id} className="w-1/3 p-1">
            <Pressable
              role="checkbox"
              aria-label={`${isVideo ? 'Video' : 'Photo'} ${index + 1}`}
              aria-checked={selectedIds.includes(id)}
              onPress={() => setToggledIds(xor(selectedIds, [id]))}
              className="aspect-square items-center justify-center overflow-hidden rounded-2xl bg-raised active:opacity-80"
            >
              <Image
                source={{ uri: thumbnailUri }}
                cachePolicy="memory"
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
              {isVideo && <Icon name="play-circle" tone="white" size={32} />}
              <SelectionMark isSelected={selectedIds.includes(id)} />
            </Pressable>
          </View>
        ))}
      </View>
      <View className="gap-2">
        <ActionButton
          label={selectedIds.length > 0 ? `Save ${formatCount(selectedIds.length, 'meme')}` : 'Save'}
          isDisabled={selectedIds.length === 0}
          onPress={() => onSave(selectedIds)}
        />
        <ActionButton
          variant="outlined"
          icon="add-photo-alternate"
          label="Select more photos"
          onPress={() => void mediaPicker.selectMoreItems()}
        />
      </View>
    </>
  );
}
