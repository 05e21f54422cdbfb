import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

const FONT_FILES = {
  latin700: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  devanagari700: '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf',
};

export const FONT_FAMILIES = Object.keys(FONT_FILES);

export async function loadFontProvider() {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, file] of Object.entries(FONT_FILES)) {
    const data = Skia.Data.fromBytes(readFileSync(require.resolve(file)));
    provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data)!, family);
  }
  return provider;
}
