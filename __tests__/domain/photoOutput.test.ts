import { buildPhotoName, getOutputSize, isVisiblyEnlarged } from '@/domain/photoOutput';
import type { PhotoRule } from '@/domain/photoRule';

const OPEN_RULE: PhotoRule = { subject: 'signature', size: { kind: 'any' }, limit: { maxKB: 20 } };
const RATIO_RULE: PhotoRule = {
  ...OPEN_RULE,
  size: { kind: 'ratio', aspectRatio: 1.75, minWidth: 140, minHeight: 60 },
};

test('getOutputSize enlarges a small crop to the minimum of a ratio rule', () => {
  expect(getOutputSize(RATIO_RULE, { width: 70, height: 40 })).toEqual({ width: 140, height: 80 });
});

test('getOutputSize reduces a large crop to what the limit can hold', () => {
  const size = getOutputSize(RATIO_RULE, { width: 3500, height: 2000 });

  expect(size).toEqual({ width: 483, height: 276 });
});

test('getOutputSize keeps a small crop when the rule has no size', () => {
  const size = { width: 300, height: 100 };

  expect(getOutputSize(OPEN_RULE, size)).toEqual(size);
});

test('isVisiblyEnlarged ignores the white that is added around a crop', () => {
  expect(isVisiblyEnlarged({ width: 100, height: 200 }, { width: 400, height: 200 })).toBe(false);
});

test.each(['signature', 'signature.jpg'])('buildPhotoName gives %s one extension', (fileName) => {
  expect(buildPhotoName({ ...OPEN_RULE, fileName })).toBe('signature.jpg');
});
