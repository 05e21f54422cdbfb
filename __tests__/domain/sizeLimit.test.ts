import { parseMinimumSize, parseSizeLimit } from '@/domain/sizeLimit';

test.each([
  [' 50 ', 'KB', 50],
  ['1.5', 'MB', 1536],
  ['1,000', 'KB', 1000],
  ['५०', 'KB', 50],
  ['5', 'KB', 5],
  ['10', 'MB', 10_240],
] as const)('parseSizeLimit reads %j in %s as %d KB', (text, unit, valueKB) => {
  expect(parseSizeLimit(text, unit)).toEqual({ ok: true, valueKB });
});

test.each([
  ['50kb', 'MB', 50],
  ['50 K.B.', 'MB', 50],
  ['50 केबी', 'MB', 50],
  ['1.5 MB', 'KB', 1536],
  ['२ एमबी', 'KB', 2048],
] as const)('parseSizeLimit prefers the unit in %j to %s', (text, unit, valueKB) => {
  expect(parseSizeLimit(text, unit)).toEqual({ ok: true, valueKB });
});

test.each([
  ['  ', 'empty'],
  ['kb', 'notANumber'],
  ['50 GB', 'notANumber'],
  ['5 cm', 'notANumber'],
  ['1,5 MB', 'ambiguous'],
  ['4.9', 'tooSmall'],
  ['10241', 'tooLarge'],
])('parseSizeLimit rejects %j as %s', (text, error) => {
  expect(parseSizeLimit(text, 'KB')).toEqual({ ok: false, error });
});

test('parseMinimumSize has a lower bound of 1 KB', () => {
  expect(parseMinimumSize('1', 'KB')).toEqual({ ok: true, valueKB: 1 });
  expect(parseMinimumSize('0.9', 'KB')).toEqual({ ok: false, error: 'tooSmall' });
});
