import { JPEG_MIME, PDF_MIME } from '@/domain/files';
import type { JpegSlotRule, SlotRule } from '@/domain/kit';
import { findSlotProblems, needsCrop, type JpegFacts, type PdfFacts } from '@/domain/slotCheck';

const PHOTO_RULE: JpegSlotRule = {
  mime: JPEG_MIME,
  subject: 'portrait',
  size: { kind: 'exact', width: 200, height: 230 },
  limit: { minKB: 20, maxKB: 50 },
  dpi: 200,
  fileName: 'photo',
};
const RATIO_RULE: JpegSlotRule = {
  ...PHOTO_RULE,
  size: { kind: 'ratio', aspectRatio: 2, minWidth: 140, minHeight: 60 },
};
const PDF_RULE: SlotRule = { mime: PDF_MIME, limit: { maxKB: 50 }, fileName: 'marks' };
const PHOTO: JpegFacts = {
  mime: JPEG_MIME,
  sizeBytes: 30_000,
  width: 200,
  height: 230,
  dpi: 200,
  isPlain: true,
};
const PDF: PdfFacts = { mime: PDF_MIME, sizeBytes: 30_000, needsPassword: false, isSigned: false };

test.each([
  [20_479, ['tooSmall']],
  [20_480, []],
  [50_000, []],
  [50_001, ['nearLimit']],
  [51_200, ['nearLimit']],
  [51_201, ['tooBig']],
])('findSlotProblems reports %i bytes in 20–50 KB as %j', (sizeBytes, expected) => {
  expect(findSlotProblems({ ...PHOTO, sizeBytes }, PHOTO_RULE)).toEqual(expected);
});

test.each([
  [{ width: 201 }, 'wrongPixels'],
  [{ dpi: 300 }, 'wrongDpi'],
  [{ dpi: undefined }, 'wrongDpi'],
  [{ isPlain: false }, 'unusualJpeg'],
])('findSlotProblems reports a JPEG with %j as %s', (changes, expected) => {
  expect(findSlotProblems({ ...PHOTO, ...changes }, PHOTO_RULE)).toEqual([expected]);
});

test.each([
  [400, 200, []],
  [401, 200, []],
  [120, 60, ['wrongPixels']],
  [400, 300, ['wrongPixels']],
])('findSlotProblems reports %i × %i px under a ratio rule as %j', (width, height, expected) => {
  expect(findSlotProblems({ ...PHOTO, width, height }, RATIO_RULE)).toEqual(expected);
});

test('findSlotProblems lists every reason', () => {
  const facts = { ...PDF, sizeBytes: 90_000, needsPassword: true };
  expect(findSlotProblems(facts, PHOTO_RULE)).toEqual(['wrongType', 'hasPassword', 'tooBig']);
});

test('findSlotProblems accepts a signed PDF that fits only at 1,024 bytes to the KB', () => {
  expect(findSlotProblems({ ...PDF, sizeBytes: 51_000, isSigned: true }, PDF_RULE)).toEqual([]);
});

test.each([
  ['a photo of the same shape', { width: 2000, height: 2300 }, PHOTO_RULE, false],
  ['a photo of another shape', { width: 413, height: 531 }, PHOTO_RULE, true],
  ['ink of another shape', { width: 413, height: 531 }, { ...PHOTO_RULE, subject: 'thumb' }, false],
] as const)('needsCrop for %s', (_, size, rule, expected) => {
  expect(needsCrop(size, rule)).toBe(expected);
});
