import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Spinner } from '@/components/Spinner';
import { Thumbnail } from '@/features/meme-grid';
import { useMediaUri } from '@/services/hooks/useMediaUri';
import type { BasePicture } from '@/services/maker/basePicture';

function SilentVideo({ uri, shouldPlay }: { uri: string; shouldPlay: boolean }) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  useEffect(() => {
    if (shouldPlay) player.play();
  }, [player, shouldPlay]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="fill"
      // Android's default surface ignores its parent's rounded corners.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}

/** Fills its parent with the picture under the captions. The thumbnail stands in until it has downloaded. */
export function BaseMedia({ base }: { base: BasePicture }) {
  const { data: uri, isError } = useMediaUri(base.mediaKey);
  const shouldPlay = !useReducedMotion();
  if (uri === undefined) {
    return (
      <View className="flex-1 items-center justify-center">
        <Thumbnail mediaKey={base.thumbKey} />
        {!isError && <Spinner />}
      </View>
    );
  }
  if (base.mediaType === 'video') return <SilentVideo uri={uri} shouldPlay={shouldPlay} />;
  return (
    <Image
      source={{ uri }}
      autoplay={shouldPlay}
      cachePolicy="memory"
      contentFit="cover"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
