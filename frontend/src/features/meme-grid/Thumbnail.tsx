import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useMediaUri } from '@/services/hooks/useMediaUri';

/** Fills its parent. Decorative: the parent carries the label. */
export function Thumbnail({
  mediaKey,
  contentFit = 'contain',
}: {
  mediaKey: string;
  contentFit?: 'contain' | 'cover';
}) {
  const { data: uri, isError } = useMediaUri(mediaKey);
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center bg-raised">
      {uri !== undefined && (
        // The file is already on disk; a second disk cache would keep it after sign-out.
        <Image
          source={{ uri }}
          recyclingKey={mediaKey}
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === undefined && isError && <Icon name="cloud-off" tone="quiet" />}
    </View>
  );
}
