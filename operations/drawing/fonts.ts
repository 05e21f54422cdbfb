import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { FONT_ASSETS } from '@/constants/typography';

/** In fallback order. On a phone, Skia takes any other script from the system's fonts. */
export const FONT_FAMILIES = ['latin700', 'devanagari700'] as const;

let cachedProvider: SkTypefaceFontProvider | undefined;

/** Skia cannot use the fonts that expo-font loaded, so it reads the same assets on first use. */
export async function loadFontProvider(): Promise<SkTypefaceFontProvider> {
  if (cachedProvider) return cachedProvider;
  const provider = Skia.TypefaceFontProvider.Make();
  for (const family of FONT_FAMILIES) {
    const typeface = await loadData(FONT_ASSETS[family], (data) =>
      Skia.Typeface.MakeFreeTypeFaceFromData(data),
    );
    if (!typeface) throw new Error(`font asset ${family} is invalid`);
    provider.registerFont(typeface, family);
  }
  cachedProvider = provider;
  return provider;
}
