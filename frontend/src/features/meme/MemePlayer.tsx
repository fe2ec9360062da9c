import { MAX_RESPONSE_BYTES } from '@quipstash/core/limits';
import { describeMeme, type Meme } from '@quipstash/core/models/meme';
import { useQuery } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { IconButton } from '@/components/IconButton';
import { Thumbnail } from '@/features/meme-grid';
import { useLibrary } from '@/services/hooks/contexts';
import { useMediaUri } from '@/services/hooks/useMediaUri';

const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

function RetryButton({ onPress }: { onPress(): void }) {
  return <ActionButton variant="outlined" icon="cloud-off" label="Not downloaded. Retry" onPress={onPress} />;
}

function toggleSound(player: VideoPlayer): void {
  player.muted = !player.muted;
}

/** Android's player controls have no mute button. */
function SoundToggle({ player }: { player: VideoPlayer }) {
  const { muted } = useEvent(player, 'mutedChange', { muted: player.muted });
  return (
    <View className="absolute right-2 top-2">
      <IconButton
        isFilled
        icon={muted ? 'volume-off' : 'volume-up'}
        label={muted ? 'Turn sound on' : 'Turn sound off'}
        onPress={() => toggleSound(player)}
      />
    </View>
  );
}

function LoopingVideo({ uri, label, onRetry }: { uri: string; label: string; onRetry(): void }) {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    // A meme is often opened in public, so it starts without sound.
    newPlayer.muted = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);
  if (status === 'error') return <RetryButton onPress={onRetry} />;
  return (
    <View className="absolute inset-0">
      <VideoView
        player={player}
        aria-label={label}
        contentFit="contain"
        playsInline
        style={{ width: '100%', height: '100%' }}
      />
      <SoundToggle player={player} />
    </View>
  );
}

function VideoContent({ meme }: { meme: Meme }) {
  const { mediaCache, platform } = useLibrary();
  // A player may request a file without a Range header, and a function cannot return a large one whole.
  const key = meme.sizeBytes > MAX_RESPONSE_BYTES ? meme.sendKey : meme.mediaKey;
  const source = useQuery({
    queryKey: ['videoUri', key],
    async queryFn() {
      const localPath = await mediaCache.findLocalPath(key);
      return localPath ? platform.files.getUri(localPath) : mediaCache.getSignedUrl(key);
    },
    // A signed URL expires, so it is not reused by a later visit.
    gcTime: 0,
  });
  const refetchUri = () => void source.refetch();
  if (source.isError) return <RetryButton onPress={refetchUri} />;
  return source.data ? (
    <LoopingVideo
      key={source.dataUpdatedAt}
      uri={source.data}
      label={describeMeme(meme)}
      onRetry={refetchUri}
    />
  ) : null;
}

function PictureContent({ meme }: { meme: Meme }) {
  const { data: uri, isError, refetch } = useMediaUri(meme.mediaKey);
  if (uri === undefined) return isError ? <RetryButton onPress={() => void refetch()} /> : null;
  return (
    // Opaque, so that the thumbnail does not show through a transparent animation.
    <View className="absolute inset-0 bg-raised">
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={describeMeme(meme)}
        cachePolicy="memory"
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

export function MemePlayer({ meme }: { meme: Meme }) {
  const isFocused = useIsFocused();
  const aspectRatio = Math.max(0.5, meme.width / meme.height);
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION * aspectRatio;
  return (
    <View className="w-full self-center" style={{ maxWidth }}>
      <View className="items-center justify-center overflow-hidden rounded-[20px]" style={{ aspectRatio }}>
        <Thumbnail mediaKey={meme.thumbKey} />
        {meme.mediaType === 'video' ? (
          isFocused && <VideoContent meme={meme} />
        ) : (
          <PictureContent meme={meme} />
        )}
      </View>
    </View>
  );
}
