import type { PlaywrightTestOptions } from '@playwright/test';

import type { Language } from '@/domain/records';

import { VIEWPORTS } from './config';

export interface Variant extends Pick<PlaywrightTestOptions, 'viewport' | 'colorScheme'> {
  language: Language;
}

export const VARIANTS: Variant[] = Object.values(VIEWPORTS).flatMap((viewport) =>
  (['light', 'dark'] as const).flatMap((colorScheme) =>
    (['en', 'hi'] as const).map((language) => ({ viewport, colorScheme, language })),
  ),
);

/** For example `360-dark-hi`. */
export function getVariantName({ viewport, colorScheme, language }: Variant): string {
  return `${viewport?.width}-${colorScheme}-${language}`;
}
