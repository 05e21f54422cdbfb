import assert from 'node:assert/strict';

import { getMeanDifference } from '@/__tests__/support/imageFixtures';

const WHITE = 255;

/** Of 255. Decryption rewrites numbers as 32-bit floats, which moves an edge by a part of a pixel. */
const ROUNDING_DIFFERENCE = 0.5;

/** Renderers differ in the weight of text, but by less than this factor. */
const MAX_INK_RATIO = 2;
/** Of 255. A page with less ink counts as empty. */
const MIN_INK = 0.25;

function measureInk(pixels: Buffer): number {
  return WHITE - pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

/**
 * `maxDifference` bounds the mean difference, of 255. A blank page is within it of a sparse one, so
 * the amount of ink is compared too.
 */
export function assertSamePixels(
  actual: Buffer,
  expected: Buffer,
  maxDifference: number,
  label = 'the picture',
): void {
  assert.equal(actual.length, expected.length, `pixel counts of ${label} differ`);
  const mean = getMeanDifference(actual, expected);
  assert.ok(mean <= maxDifference, `${label} differs by ${mean} of 255`);

  const [actualInk, expectedInk] = [actual, expected].map(measureInk);
  const hasInk = expectedInk < MIN_INK || actualInk * MAX_INK_RATIO >= expectedInk;
  assert.ok(hasInk, `the ink of ${label} is ${actualInk}: expected ${expectedInk}`);
}

/** Compares page by page: a mean over a long file would hide one wrong page. */
export function assertSameThumbnails(
  actual: Buffer[],
  expected: Buffer[],
  maxDifference = ROUNDING_DIFFERENCE,
): void {
  assert.equal(actual.length, expected.length, 'pageCount differs');
  for (const [pageIndex, pixels] of actual.entries()) {
    assertSamePixels(pixels, expected[pageIndex], maxDifference, `pageIndex ${pageIndex}`);
  }
}
