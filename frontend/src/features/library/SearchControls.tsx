import type { MediaType } from '@quipstash/core/models/meme';
import { useState } from 'react';
import { View } from 'react-native';

import { ChipRow, ChoiceChip } from '@/components/ChoiceChip';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import type { MemeFilters } from '@/services/database/memeReads';
import { useCollections } from '@/services/hooks/libraryQueries';
import { setFilters, setQuery } from '@/store/searchSlice';
import { useAppDispatch } from '@/store/store';

const MEDIA_TYPE_OPTIONS: { mediaType: MediaType; label: string; icon: IconName }[] = [
  { mediaType: 'image', label: 'Pictures', icon: 'image' },
  { mediaType: 'gif', label: 'GIFs', icon: 'animation' },
  { mediaType: 'video', label: 'Videos', icon: 'play-circle' },
];

export function SearchControls({ query, filters }: { query: string; filters: MemeFilters }) {
  const dispatch = useAppDispatch();
  const { data: collections = [] } = useCollections();
  const [isTypeRowOpen, setIsTypeRowOpen] = useState(false);
  const showsTypeRow = isTypeRowOpen || filters.mediaType !== null;

  function toggleTypeRow(): void {
    setIsTypeRowOpen(!showsTypeRow);
    dispatch(setFilters({ mediaType: null }));
  }

  return (
    <View className="pb-1">
      <SearchField
        label="Search your memes"
        placeholder="Words, a mood, a situation…"
        value={query}
        onChangeText={(text) => dispatch(setQuery(text))}
        trailing={
          <IconButton
            icon="tune"
            tone={showsTypeRow ? 'link' : 'quiet'}
            label="Filter by type"
            onPress={toggleTypeRow}
          />
        }
      />
      {showsTypeRow && (
        <ChipRow>
          {MEDIA_TYPE_OPTIONS.map(({ mediaType, label, icon }) => {
            const isSelected = filters.mediaType === mediaType;
            return (
              <ChoiceChip
                key={mediaType}
                label={label}
                leadingIcon={icon}
                isSelected={isSelected}
                onPress={() => dispatch(setFilters({ mediaType: isSelected ? null : mediaType }))}
              />
            );
          })}
        </ChipRow>
      )}
      {collections.length > 0 && (
        <ChipRow>
          {[{ id: null, name: 'All' }, ...collections].map(({ id, name }) => (
            <ChoiceChip
              key={id ?? 'all'}
              label={name}
              isSelected={filters.collectionId === id}
              onPress={() => dispatch(setFilters({ collectionId: id }))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
