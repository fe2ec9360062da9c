import { useLocalSearchParams } from 'expo-router';

import { MemeScreen } from '@/features/meme';

export default function MemeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MemeScreen memeId={id} />;
}
