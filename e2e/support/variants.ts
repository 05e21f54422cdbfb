import type { PlaywrightTestOptions } from '@playwright/test';

import type { Language } from '@/domain/records';

import { VIEWPORTS } from './config';

export interface Variant extends Pick<PlaywrightTestOptions, 'viewport' | 'colorScheme'> {
  language: Language;
}

const ALL_VARIANTS: Variant[] = Object.values(VIEWPORTS).flatMap((viewport) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    (['en', 'hi'] as const).map((language) => ({ viewport, colorScheme, language })),
  ),
);

/** Between them, these two have each size, colour scheme and language. */
const DEFAULT_VARIANT_NAMES = ['390-light-en', '360-dark-hi'];

export const VARIANTS = ALL_VARIANTS.filter(
  (variant) => process.env.ALL_VARIANTS || DEFAULT_VARIANT_NAMES.includes(getVariantName(variant)),
);

/** For example `360-dark-hi`. */
export function getVariantName({ viewport, colorScheme, language }: Variant): string {
  return `${viewport?.width}-${colorScheme}-${language}`;
}
