import type { Page } from '@playwright/test';

import type { InputFile } from './Phone';

/** Draws `lines` on a card with the app's own fonts, so the app must be open. */
export async function drawSpecimenCard(page: Page, lines: string[]): Promise<InputFile> {
  const bytes = await page.evaluate(
    async (cardLines) => {
      const canvas = new OffscreenCanvas(1284, 810);
      const context = canvas.getContext('2d')!;
      context.fillStyle = '#f3ecd9';
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = '#1f2430';
      context.font = '46px latin600, devanagari600';
      cardLines.forEach((line, index) => context.fillText(line, 60, 100 + index * 88));
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.6 });
      return new Uint8Array(await blob.arrayBuffer());
    },
    [...lines, 'Name: SAMPLE CANDIDATE', 'SPECIMEN - NOT A REAL DOCUMENT'],
  );
  return { name: 'specimen.jpg', bytes };
}
