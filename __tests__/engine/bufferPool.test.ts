import { allocateBytes, recycleBuffers, withScratchBuffers } from '@/engine/bufferPool';

const BYTE_COUNT = 2_000_000;

test('allocateBytes returns a recycled buffer zeroed, at the requested length', () => {
  const used = allocateBytes(BYTE_COUNT).fill(7);
  recycleBuffers(used);
  const bytes = allocateBytes(BYTE_COUNT - 10);
  expect(bytes.buffer === used.buffer).toBe(true);
  expect(bytes.length).toBe(BYTE_COUNT - 10);
  expect(bytes.includes(7)).toBe(false);
});

test('allocateBytes hands a recycled buffer out only once', () => {
  recycleBuffers(allocateBytes(BYTE_COUNT));
  expect(allocateBytes(BYTE_COUNT).buffer === allocateBytes(BYTE_COUNT).buffer).toBe(false);
});

test('withScratchBuffers recycles every buffer of its task but the kept one', () => {
  const [scratch, kept] = withScratchBuffers(
    () => [allocateBytes(3 * BYTE_COUNT), allocateBytes(3 * BYTE_COUNT)],
    (arrays) => [arrays[1]],
  );
  expect(allocateBytes(3 * BYTE_COUNT).buffer === scratch.buffer).toBe(true);
  expect(allocateBytes(3 * BYTE_COUNT).buffer === kept.buffer).toBe(false);
});
