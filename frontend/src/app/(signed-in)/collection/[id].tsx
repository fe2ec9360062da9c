import { useLocalSearchParams } from 'expo-router';

import { CollectionScreen } from '@/features/collections';

export default function CollectionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CollectionScreen collectionId={id} />;
}
