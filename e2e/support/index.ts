import '@/locales';

import { test as base, expect } from '@playwright/test';
import i18next, { type TFunction } from 'i18next';

import type { Language } from '@/domain/records';

import { Phone } from './Phone';
import { getVariantName, VARIANTS } from './variants';

export { expect };
export { VIEWPORTS } from './config';
export type { InputFile, OutputFile, Phone } from './Phone';
export { throttleCpu } from './throttleCpu';
export { dragTouch, pinchTouch } from './touch';

interface Fixtures {
  /** The phone's language. Set it, like `colorScheme` and `viewport`, with `test.use`. */
  language: Language;
  /** Translates a key of locales/ into `language`. */
  t: TFunction;
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(`${language}-IN`),
  t: ({ language }, provide) => provide(i18next.getFixedT(language)),
  phone: async ({ page, language, colorScheme, viewport }, provide, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provide(new Phone(page, testInfo, { viewport, colorScheme, language }));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Declares the tests once for each phone size, colour scheme and language. */
export function describeEachVariant(declareTests: () => void): void {
  for (const variant of VARIANTS) {
    test.describe(getVariantName(variant), () => {
      test.use(variant);
      declareTests();
    });
  }
}
