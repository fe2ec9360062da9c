import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

/** For props that take a color value instead of a class name. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
