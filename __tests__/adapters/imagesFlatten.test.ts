import { flattenOnWhite } from '@/adapters/imagesFlatten';

import { createTransparentPng, readPixel } from '../support/imageFixtures';

test('flattenOnWhite turns transparent pixels white and keeps opaque ones', async () => {
  const jpeg = flattenOnWhite(await createTransparentPng());
  expect(await readPixel(jpeg, 150, 80)).toEqual([255, 255, 255]);
  expect(await readPixel(jpeg, 10, 10)).toEqual([0, 0, expect.closeTo(255, -1)]);
});
