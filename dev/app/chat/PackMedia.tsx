import { useQuery } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { usePlatform } from '@/services/hooks/contexts';

const RETRY_DELAY_MS = 1000;

/** Undefined until the file exists; the app may still be downloading it. */
function usePackFileUri(path: string): string | undefined {
  const { files } = usePlatform();
  return useQuery({
    queryKey: ['packFile', path],
    queryFn: () => files.getUri(path),
    retry: true,
    retryDelay: RETRY_DELAY_MS,
  }).data;
}

/** Fills its parent, which carries the label. */
export function PackImage({
  path,
  contentFit,
  placeholder,
}: {
  path: string;
  contentFit: ImageContentFit;
  placeholder: string;
}) {
  const uri = usePackFileUri(path);
  if (!uri)
    return (
      <AppText variant="caption" tone="quiet" numberOfLines={4} className="m-auto p-2 text-center">
        {placeholder}
      </AppText>
    );
  return (
    <Image source={{ uri }} accessibilityLabel="" contentFit={contentFit} style={StyleSheet.absoluteFill} />
  );
}

export function PackVideo({ path }: { path: string }) {
  const player = useVideoPlayer(usePackFileUri(path) ?? null);
  return <VideoView player={player} contentFit="contain" style={{ width: '100%', height: '100%' }} />;
}
