import { test as base, expect } from '@playwright/test';

import { VIEWPORTS } from './config';
import { Phone } from './Phone';

export { expect, VIEWPORTS };
export { throttleCpu } from './throttleCpu';
export { dragTouch, pinchTouch } from './touch';
export type { InputFile, OutputFile, Phone } from './Phone';

const LANGUAGES = ['en', 'hi'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;

interface Fixtures {
  /** The phone's language. Set it, like `colorScheme` and `viewport`, with `test.use`. */
  language: (typeof LANGUAGES)[number];
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(`${language}-IN`),
  phone: async ({ page, language, colorScheme, viewport }, provide, testInfo) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await provide(new Phone(page, testInfo, `${viewport?.width}-${colorScheme}-${language}`));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Declares the tests once for each phone size, colour scheme and language. */
export function describeEachVariant(declareTests: () => void): void {
  for (const viewport of Object.values(VIEWPORTS)) {
    for (const colorScheme of COLOR_SCHEMES) {
      for (const language of LANGUAGES) {
        test.describe(`${viewport.width}-${colorScheme}-${language}`, () => {
          test.use({ viewport, colorScheme, language });
          declareTests();
        });
      }
    }
  }
}
