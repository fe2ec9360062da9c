import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/utils/usePalette';

export function Spinner({ isOnFill = false }: { isOnFill?: boolean }) {
  const palette = usePalette();
  return <ActivityIndicator aria-label="Loading" color={isOnFill ? 'white' : palette.accent} />;
}
