import {
  formatPageRange,
  listPageIndexes,
  listSinglePageRanges,
  parsePageRanges,
} from '@/domain/pageRanges';

const PAGE_COUNT = 10;

describe('parsePageRanges', () => {
  it.each([
    ['1-3, 5', ['1-3', '5']],
    ['1–3 5', ['1-3', '5']],
    ['1 - 3;5,', ['1-3', '5']],
    ['१-३, ५', ['1-3', '5']],
    ['1 to 3', ['1-3']],
    ['१ से ३', ['1-3']],
    ['1 से 3 तक और 5', ['1-3', '5']],
    ['1, 3 and 5 & 7', ['1', '3', '5', '7']],
    ['4-', ['4-10']],
    ['4-, 2', ['4-10', '2']],
    ['-3', ['1-3']],
    ['5, 1-2, 5', ['5', '1-2', '5']],
  ])('parses "%s"', (text, expected) => {
    const result = parsePageRanges(text, PAGE_COUNT);
    expect(result.ok && result.ranges.map(formatPageRange)).toEqual(expected);
  });

  it.each([
    ['1, a', 'malformed', 'a'],
    ['1-2-3', 'malformed', '1-2-3'],
    ['2.5', 'malformed', '2.5'],
    ['-', 'malformed', '-'],
    ['1, 7-3', 'reversed', '7-3'],
    ['0-2', 'outOfBounds', '0-2'],
    ['1, 9-11', 'outOfBounds', '9-11'],
    ['11-', 'outOfBounds', '11-'],
  ])('rejects "%s" as %s and names %s', (text, code, rangeText) => {
    expect(parsePageRanges(text, PAGE_COUNT)).toMatchObject({ error: { code, rangeText } });
  });

  it('rejects text without a range as empty', () => {
    expect(parsePageRanges(' , ', PAGE_COUNT)).toEqual({ ok: false, error: { code: 'empty' } });
  });
});

it('listPageIndexes converts page numbers to indexes', () => {
  expect(listPageIndexes({ firstNumber: 2, lastNumber: 4 })).toEqual([1, 2, 3]);
});

it('listSinglePageRanges has one range for each page', () => {
  expect(listSinglePageRanges(3).map(formatPageRange)).toEqual(['1', '2', '3']);
});
