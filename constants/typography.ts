import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansDevanagari_800ExtraBold } from '@expo-google-fonts/noto-sans-devanagari/800ExtraBold';

/** Android selects a bundled font by family name, not by fontWeight: one family per weight. */
export const FONT_ASSETS = {
  latin500: Inter_500Medium,
  latin600: Inter_600SemiBold,
  latin700: Inter_700Bold,
  latin800: Inter_800ExtraBold,
  devanagari500: NotoSansDevanagari_500Medium,
  devanagari600: NotoSansDevanagari_600SemiBold,
  devanagari700: NotoSansDevanagari_700Bold,
  devanagari800: NotoSansDevanagari_800ExtraBold,
};

const TEXT_VARIANTS = {
  meter: { size: 34, weight: 800 },
  wordmark: { size: 22, weight: 800 },
  header: { size: 20, weight: 700 },
  section: { size: 18, weight: 800 },
  title: { size: 16, weight: 700 },
  input: { size: 16, weight: 500 },
  label: { size: 14, weight: 700 },
  row: { size: 14, weight: 600 },
  body: { size: 14, weight: 500 },
  tag: { size: 12, weight: 700 },
  caption: { size: 12, weight: 500 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const LINE_HEIGHT_RATIOS = { latin: 1.35, devanagari: 1.55 };
const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** The font of `text`. Noto Sans Devanagari has Latin glyphs, so it also serves mixed text. */
export function getFontStyle(variant: TextVariant, text: string) {
  const { size, weight } = TEXT_VARIANTS[variant];
  const script = DEVANAGARI_PATTERN.test(text) ? 'devanagari' : 'latin';
  const fontFamily: keyof typeof FONT_ASSETS = `${script}${weight}`;
  return { fontFamily, fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_RATIOS[script]) };
}
