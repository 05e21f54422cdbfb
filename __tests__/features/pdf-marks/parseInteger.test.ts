import { parseInteger } from '@/features/pdf-marks/parseInteger';

test.each([
  ['0', 0],
  [' 20 ', 20],
  ['१२', 12],
])('parseInteger reads "%s" as %d', (text, expected) => {
  expect(parseInteger(text, 0, 20)).toBe(expected);
});

test.each(['', '21', '-1', '1.5', '1,5', 'iv'])('parseInteger rejects "%s"', (text) => {
  expect(parseInteger(text, 0, 20)).toBeUndefined();
});
