import { formatLimit, formatSize } from '@/domain/formatSize';

test.each([
  [1, '1 KB'],
  [51_200, '50 KB'],
  [51_201, '51 KB'],
  [1_048_576, '1 MB'],
  [1_048_577, '1.1 MB'],
  [2_300_000, '2.2 MB'],
])('formatSize shows %d bytes as %s', (sizeBytes, expected) => {
  expect(formatSize(sizeBytes)).toBe(expected);
});

test.each([
  [1_280_000, 1280, '1.22 MB'],
  [7400, 7.5, '7.2 KB'],
])('formatSize keeps %d bytes below a limit of %d KB', (sizeBytes, limitKB, expected) => {
  expect(formatSize(sizeBytes, limitKB)).toBe(expected);
});

test.each([
  [50, '50 KB'],
  [1024, '1 MB'],
  [1.1 * 1024, '1.1 MB'],
  [1500, '1500 KB'],
  [0.3 * 1024, '307.2 KB'],
])('formatLimit shows %d KB as %s', (limitKB, expected) => {
  expect(formatLimit(limitKB)).toBe(expected.replace(' ', '\u00A0'));
});
