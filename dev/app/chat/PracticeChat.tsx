import { packSchema, searchPack, type PackMeme } from '@quipstash/core/keyboard/pack';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { ChipRow } from '@/components/ChoiceChip';
import { SearchField } from '@/components/SearchField';
import { usePlatform } from '@/services/hooks/contexts';
import { PACK_INDEX_PATH, PACK_MEDIA_DIRECTORY, PACK_THUMBS_DIRECTORY } from '@/services/keyboard/packPaths';

function PackImage({ path, label, size }: { path: string; label: string; size: number }) {
  const { files } = usePlatform();
  const { data: uri } = useQuery({ queryKey: ['packFile', path], queryFn: () => files.getUri(path) });
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  );
}

export function PracticeChat() {
  const { files } = usePlatform();
  const [query, setQuery] = useState('');
  const [sentMemes, setSentMemes] = useState<PackMeme[]>([]);
  const { data: pack } = useQuery({
    queryKey: ['pack'],
    queryFn: async () => packSchema.parse(JSON.parse(await files.readText(PACK_INDEX_PATH))),
    refetchInterval: 1000,
  });
  return (
    <View className="flex-1 gap-2 pb-4">
      <ScrollView contentContainerClassName="items-end gap-2 p-4">
        {sentMemes.map((meme, index) => (
          <PackImage
            key={index}
            path={`${PACK_MEDIA_DIRECTORY}/${meme.sendFile}`}
            label={`Sent: ${meme.label}`}
            size={200}
          />
        ))}
      </ScrollView>
      <SearchField label="Keyboard search" placeholder="Search" value={query} onChangeText={setQuery} />
      <ChipRow>
        {(pack ? searchPack(pack, query) : []).map((meme) => (
          <Pressable
            key={meme.id}
            role="button"
            aria-label={`Send ${meme.label}`}
            onPress={() => setSentMemes([...sentMemes, meme])}
          >
            <PackImage path={`${PACK_THUMBS_DIRECTORY}/${meme.thumbFile}`} label="" size={104} />
          </Pressable>
        ))}
      </ChipRow>
    </View>
  );
}
