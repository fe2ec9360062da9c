import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useBottomPadding } from '@/components/Screen';

import { GridCell } from './GridCell';

const TARGET_COLUMN_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 6;

interface MasonryGridProps<Item> extends Pick<
  FlashListProps<Item>,
  'onEndReached' | 'getItemType' | 'ListHeaderComponent'
> {
  items: Item[];
  getKey(item: Item): string;
  renderTile(item: Item): ReactElement;
  /** The grid scrolls to the top when this changes. */
  scrollResetKey?: string;
}

export function MasonryGrid<Item>({
  items,
  getKey,
  renderTile,
  scrollResetKey,
  ...listProps
}: MasonryGridProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { width } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  return (
    // FlashList mounts every tile unless its parent has a bounded height.
    <View className="flex-1">
      <FlashList
        ref={listRef}
        masonry
        numColumns={clamp(Math.floor(width / TARGET_COLUMN_WIDTH), MIN_COLUMN_COUNT, MAX_COLUMN_COUNT)}
        data={items}
        keyExtractor={getKey}
        CellRendererComponent={GridCell}
        renderItem={({ item }) => <View className="p-1">{renderTile(item)}</View>}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom }}
        // New memes are inserted at the top and must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={2}
        {...listProps}
      />
    </View>
  );
}
