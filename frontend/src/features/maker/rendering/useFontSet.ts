import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { Oswald_700Bold } from '@expo-google-fonts/oswald/700Bold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { RobotoMono_700Bold } from '@expo-google-fonts/roboto-mono/700Bold';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import { loadData, Skia } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadInterfaceFonts } from 'expo-font';

import { usePlatform } from '@/services/hooks/contexts';

import type { CaptionFamily } from './captionFonts';
import type { FontSet } from './renderCaption';

const CAPTION_ASSETS: Record<CaptionFamily, number> = {
  Anton_400Regular,
  Oswald_700Bold,
  BeVietnamPro_600SemiBold,
  RobotoSlab_700Bold,
  Pacifico_400Regular,
  RobotoMono_700Bold,
};

async function loadFontSet(platformAssets: number[]): Promise<FontSet> {
  // Noto Sans gives every caption font bold Greek and Cyrillic letters.
  const fallbacks = [NotoSans_700Bold, ...platformAssets].map(
    (asset, index) => [`Fallback${index}`, asset] as const,
  );
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all([
    // The font picker shows each name in its own font.
    loadInterfaceFonts(CAPTION_ASSETS),
    ...[...Object.entries(CAPTION_ASSETS), ...fallbacks].map(async ([family, asset]) => {
      const typeface = await loadData(asset, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
      if (!typeface) throw new Error(`Skia cannot read the font of family ${family}`);
      provider.registerFont(typeface, family);
    }),
  ]);
  return { provider, fallbackFamilies: fallbacks.map(([family]) => family) };
}

/** Loads the bundled fonts once. */
export function useFontSet() {
  const { fallbackFontAssets = [] } = usePlatform();
  return useQuery({
    queryKey: ['fontSet'],
    queryFn: () => loadFontSet(fallbackFontAssets),
    gcTime: Infinity,
  });
}
