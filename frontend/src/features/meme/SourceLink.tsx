import { useMutation } from '@tanstack/react-query';
import { Linking, Pressable } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { formatUrl } from '@/utils/format';

export function SourceLink({ url }: { url: string }) {
  const opening = useMutation({ mutationFn: () => Linking.openURL(url) });
  return (
    <Pressable
      role="link"
      aria-label={`Open source: ${formatUrl(url)}`}
      onPress={() => opening.mutate()}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <Icon name="link" tone="quiet" size={20} />
      <AppText variant="small" tone="quiet" numberOfLines={1} className="flex-1">
        {formatUrl(url)}
      </AppText>
    </Pressable>
  );
}
