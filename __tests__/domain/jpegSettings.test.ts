import fc from 'fast-check';

import { createScalableSettings, estimateJpegBytes, getDecodeSize } from '@/domain/jpegSettings';

const CAMERA_SIZE = { width: 4000, height: 3000 };

test('getDecodeSize never enlarges', () => {
  const size = { width: 300, height: 200 };
  expect(getDecodeSize(size, { maxKB: 2048 })).toEqual(size);
});

test('getDecodeSize takes a 200 MP photo at a fraction that the decoder samples directly', () => {
  const size = getDecodeSize({ width: 16_320, height: 12_240 }, { maxKB: 10_240 });
  expect(size).toEqual({ width: 4080, height: 3060 });
});

test('createScalableSettings goes down to 1.8 bits of the limit per pixel', () => {
  const size = getDecodeSize(CAMERA_SIZE, { maxKB: 50 });
  const [{ scale }] = createScalableSettings(size, { maxKB: 50 });
  expect((50_000 * 8) / (size.width * size.height * scale ** 2)).toBeCloseTo(1.8);
});

test('createScalableSettings lowers the quality of a small image to 30 before its size', () => {
  const settings = createScalableSettings({ width: 1200, height: 900 }, { maxKB: 50 });
  expect(settings).toContainEqual({ scale: 1, quality: 30 });
});

test('createScalableSettings is in order of estimated size', () => {
  const side = fc.integer({ min: 1, max: 14_000 });
  fc.assert(
    fc.property(side, side, fc.integer({ min: 5, max: 10_240 }), (width, height, maxKB) => {
      const size = getDecodeSize({ width, height }, { maxKB });
      const estimates = createScalableSettings(size, { maxKB }).map((setting) =>
        estimateJpegBytes(size, setting),
      );
      expect(estimates).toEqual([...estimates].sort((first, second) => first - second));
    }),
  );
});
