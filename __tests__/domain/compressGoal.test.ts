import { getFitStatus, getPaddingBytes, getTargetRange } from '@/domain/compressGoal';

test.each([
  [51_200, { status: 'fits' }],
  [51_201, { status: 'over', overByKB: 1 }],
  [52_225, { status: 'over', overByKB: 2 }],
])('getFitStatus of %i bytes at 50 KB is %j', (resultBytes, expected) => {
  expect(getFitStatus(resultBytes, 50)).toEqual(expected);
});

test('getTargetRange passes a portal that counts 1,000 or 1,024 bytes per KB', () => {
  expect(getTargetRange({ minKB: 10, maxKB: 20 })).toEqual({ minBytes: 10_240, maxBytes: 20_000 });
});

test('getTargetRange counts 1,024 bytes per KB when no size passes both counts', () => {
  expect(getTargetRange({ minKB: 99, maxKB: 100 })).toEqual({
    minBytes: 101_376,
    maxBytes: 102_400,
  });
});

test('getPaddingBytes goes past the minimum', () => {
  expect(8000 + getPaddingBytes(8000, { minKB: 10, maxKB: 20 })).toBe(10_496);
});

test('getPaddingBytes stops at the maximum of a narrow range', () => {
  expect(8000 + getPaddingBytes(8000, { minKB: 39, maxKB: 40 })).toBe(40_000);
});
