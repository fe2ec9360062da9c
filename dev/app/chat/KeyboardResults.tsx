import type { KeyboardController } from '@quipstash/core/keyboard/keyboardController';
import type { KeyboardScreen } from '@quipstash/core/keyboard/keyboardScreen';
import type { PackMeme } from '@quipstash/core/keyboard/pack';
import type { ImageContentFit } from 'expo-image';
import { FlatList, Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Spinner } from '@/components/Spinner';
import { PACK_THUMBS_DIRECTORY } from '@/services/keyboard/packPaths';

import { PackImage } from './PackMedia';

const GRID_COLUMN_COUNT = 3;

function MemePicture({ meme, contentFit }: { meme: PackMeme; contentFit: ImageContentFit }) {
  return (
    <View className="flex-1 overflow-hidden rounded-xl bg-raised">
      <PackImage
        path={`${PACK_THUMBS_DIRECTORY}/${meme.thumbFile}`}
        contentFit={contentFit}
        placeholder={meme.label}
      />
      {meme.badge !== '' && (
        <AppText
          variant="caption"
          tone="white"
          className="absolute bottom-1.5 left-1.5 rounded-full bg-black/80 px-2 py-0.5"
        >
          {meme.badge}
        </AppText>
      )}
    </View>
  );
}

export function KeyboardResults({
  screen,
  controller,
}: {
  screen: KeyboardScreen;
  controller: KeyboardController;
}) {
  const { mode, notice, previewedMeme, downloadingMeme, results } = screen;
  if (previewedMeme) {
    return (
      <View role="img" aria-label={`Preview: ${previewedMeme.label}`} className="flex-1 px-1.5 pt-1.5">
        <MemePicture meme={previewedMeme} contentFit="contain" />
      </View>
    );
  }
  if (notice) {
    return (
      <View className="flex-1 items-center justify-center px-6">
        <AppText variant="bodyStrong">{notice.title}</AppText>
        <AppText variant="small" tone="quiet" className="text-center">
          {notice.detail}
        </AppText>
      </View>
    );
  }
  const isGrid = mode === 'browse';
  return (
    <FlatList
      // A new list starts at its first result.
      key={`${mode} ${screen.selectedChipId} ${screen.query}`}
      data={results}
      extraData={downloadingMeme}
      horizontal={!isGrid}
      numColumns={isGrid ? GRID_COLUMN_COUNT : 1}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: 3 }}
      renderItem={({ item: meme }) => (
        <Pressable
          testID="keyboard-meme"
          role="button"
          aria-label={`Send ${meme.label}`}
          onPress={() => controller.sendMeme(meme.id)}
          onLongPress={() => controller.previewMeme(meme.id)}
          className={`p-[3px] active:opacity-60 ${isGrid ? 'h-[108px] w-1/3' : 'w-[108px]'}`}
        >
          <MemePicture meme={meme} contentFit="cover" />
          {meme.id === downloadingMeme?.id && (
            <View className="absolute inset-[3px] justify-center rounded-xl bg-black/50">
              <Spinner isOnFill />
            </View>
          )}
        </Pressable>
      )}
    />
  );
}
