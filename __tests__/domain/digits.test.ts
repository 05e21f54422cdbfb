import { normalizeDigits, parseInteger, parseNumber } from '@/domain/digits';

test('normalizeDigits converts digits and keeps other text', () => {
  expect(normalizeDigits('पेज १-९, ৫০')).toBe('पेज 1-9, 50');
});

test.each([
  [' 50 ', 50],
  ['3.5', 3.5],
  ['.5', 0.5],
  ['5.', 5],
  ['1,000', 1000],
  ['1,00,000', 100_000],
  ['1,000,000.5', 1_000_000.5],
  ['४.५', 4.5],
  ['\u200e50\u00a0', 50],
])('parseNumber reads %j as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ ok: true, value });
});

test.each(['1,5', '1,50', '0,500', '1,0000', '1.000,5'])(
  'parseNumber finds %j ambiguous',
  (text) => {
    expect(parseNumber(text)).toEqual({ ok: false, error: 'ambiguous' });
  },
);

test.each(['abc', '-5', '1e3', '0x10', '5 0', '1.2.3', '.', '20-50', 'Infinity'])(
  'parseNumber rejects %j',
  (text) => {
    expect(parseNumber(text)).toEqual({ ok: false, error: 'notANumber' });
  },
);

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
