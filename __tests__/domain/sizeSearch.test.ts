import fc from 'fast-check';

import type { SizeLimit } from '@/domain/compressGoal';
import { isInTargetRange, searchSize } from '@/domain/sizeSearch';

const QUALITIES = Array.from({ length: 66 }, (_, index) => 30 + index);

async function runSearch(limit: SizeLimit, getSizeBytes: (quality: number) => number) {
  const encodedQualities: number[] = [];
  const result = await searchSize({
    limit,
    settings: QUALITIES,
    settingsForMinimum: [96, 97, 98, 99, 100],
    estimateBytes: (quality) => quality * 1000,
    encode: async (quality) => {
      encodedQualities.push(quality);
      return { sizeBytes: getSizeBytes(quality) };
    },
  });
  return { ...result, encodedQualities };
}

test('searchSize encodes once when the estimate is right', async () => {
  const { encodedQualities } = await runSearch({ maxKB: 50 }, (quality) => quality * 1000);
  expect(encodedQualities).toEqual([47]);
});

test('searchSize corrects an estimate that is off by a factor with one more encode', async () => {
  const { encodedQualities } = await runSearch({ maxKB: 50 }, (quality) => quality * 600);
  expect(encodedQualities).toEqual([47, 78]);
});

test('searchSize stops at top quality when the limit is generous', async () => {
  const { setting } = await runSearch({ maxKB: 500 }, (quality) => quality * 100);
  expect(setting).toBe(95);
});

test('searchSize returns the smallest output when nothing fits', async () => {
  const { setting } = await runSearch({ maxKB: 20 }, (quality) => quality * 5000);
  expect(setting).toBe(30);
});

test('searchSize exceeds top quality to reach a minimum', async () => {
  const result = await runSearch({ minKB: 20, maxKB: 50 }, (quality) =>
    quality > 97 ? 25_000 : quality * 100,
  );
  expect(result).toMatchObject({ output: { sizeBytes: 25_000 }, paddingBytes: 0 });
});

test('searchSize asks for padding when quality 100 is below the minimum', async () => {
  const result = await runSearch({ minKB: 20, maxKB: 50 }, (quality) => quality * 100);
  expect(result).toMatchObject({ setting: 100, paddingBytes: 20 * 1024 + 256 - 10_000 });
});

test('searchSize asks for padding when adjacent settings skip the range', async () => {
  const result = await runSearch({ minKB: 40, maxKB: 50 }, (quality) =>
    quality > 60 ? 90_000 : 30_000,
  );
  expect(result).toMatchObject({ setting: 60, paddingBytes: 40 * 1024 + 256 - 30_000 });
});

const increasingSizes = fc
  .array(fc.integer({ min: 0, max: 3000 }), { minLength: 101, maxLength: 101 })
  .map(
    (steps) => (quality: number) => steps.slice(25, quality).reduce((sum, step) => sum + step, 1),
  );

test('searchSize uses 85% of the limit unless no better setting fits', async () => {
  await fc.assert(
    fc.asyncProperty(increasingSizes, fc.integer({ min: 16, max: 150 }), async (getSize, maxKB) => {
      const { setting, output } = await runSearch({ maxKB }, getSize);
      const isBestFit = setting === 95 || getSize(setting + 1) > maxKB * 1000;
      expect(output.sizeBytes).toBeLessThanOrEqual(maxKB * 1000);
      expect(isBestFit || output.sizeBytes >= maxKB * 1024 * 0.85).toBe(true);
    }),
  );
});

test('searchSize bounds the encode count when sizes are unrelated to the estimate', async () => {
  const anySizes = fc.array(fc.integer({ min: 1, max: 99_999 }), { minLength: 101 });
  await fc.assert(
    fc.asyncProperty(anySizes, async (sizes) => {
      const { encodedQualities } = await runSearch({ maxKB: 50 }, (quality) => sizes[quality]);
      expect(encodedQualities.length).toBeLessThanOrEqual(11);
    }),
  );
});

test('isInTargetRange rejects a size that fits only at 1,024 bytes per KB', () => {
  expect(isInTargetRange(50_000, { maxKB: 50 })).toBe(true);
  expect(isInTargetRange(50_001, { maxKB: 50 })).toBe(false);
});
