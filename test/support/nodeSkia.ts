// Skia for Node: the library's headless build, which runs the same API over CanvasKit.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { kebabCase } from 'es-toolkit';

import { CAPTION_FONTS } from '@/features/maker/rendering/captionFonts';
import type { FontSet } from '@/features/maker/rendering/renderCaption';

type SkiaModule = typeof import('@shopify/react-native-skia');

const FALLBACK_FAMILIES = ['NotoSans_700Bold', 'NotoColorEmoji_400Regular'];

const loadModule = createRequire(import.meta.url);

/** The factory for `vi.mock('@shopify/react-native-skia')`. */
export async function loadHeadlessSkia(): Promise<SkiaModule> {
  await loadModule('@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb').LoadSkiaWeb();
  const headless = loadModule('@shopify/react-native-skia/lib/commonjs/headless');
  return { ...headless, ...headless.getSkiaExports() };
}

/** The fonts that the app has in a browser. */
export function loadFontSet(skia: SkiaModule['Skia']): FontSet {
  const provider = skia.TypefaceFontProvider.Make();
  for (const family of [
    ...Object.values(CAPTION_FONTS).map((font) => font.families[0]),
    ...FALLBACK_FAMILIES,
  ]) {
    const [name = '', weight] = family.split('_');
    const bytes = readFileSync(
      loadModule.resolve(`@expo-google-fonts/${kebabCase(name)}/${weight}/${family}.ttf`),
    );
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(new Uint8Array(bytes)));
    if (!typeface) throw new Error(`Skia cannot read the font of family ${family}`);
    provider.registerFont(typeface, family);
  }
  return { provider, fallbackFamilies: FALLBACK_FAMILIES };
}
