import { normalizeDigits } from './digits';

/** 1-based and inclusive. */
export interface PageRange {
  firstNumber: number;
  lastNumber: number;
}

/** `rangeText` is the first bad range, for the message. */
export type PageRangeError =
  | { code: 'empty' }
  | { code: 'malformed' | 'reversed'; rangeText: string }
  | { code: 'outOfBounds'; rangeText: string; pageCount: number };

export type ParsedPageRanges =
  { ok: true; ranges: PageRange[] } | { ok: false; error: PageRangeError };

const DASH = /\s*(?:[-\u2010-\u2015\u2212~]|\bto\b|से)\s*/gi;
const SEPARATORS = /(?:[\s,;&،、，।]|\band\b|और|तक)+/i;
const RANGE = /^(\d*)(-?)(\d*)$/;

/** Parses text such as "1-3, 5", "1–3 5" or "१-३". "4-" runs to the last page, "-3" from the first. */
export function parsePageRanges(text: string, pageCount: number): ParsedPageRanges {
  const rangeTexts = normalizeDigits(text).replace(DASH, '-').split(SEPARATORS).filter(Boolean);
  if (rangeTexts.length === 0) return { ok: false, error: { code: 'empty' } };

  const ranges: PageRange[] = [];
  for (const rangeText of rangeTexts) {
    const [, firstText, dash, lastText] = RANGE.exec(rangeText) ?? [];
    if (!firstText && !lastText) return { ok: false, error: { code: 'malformed', rangeText } };
    const firstNumber = Number(firstText || 1);
    const lastNumber = dash ? Number(lastText || pageCount) : firstNumber;
    if ([firstNumber, lastNumber].some((number) => number < 1 || number > pageCount)) {
      return { ok: false, error: { code: 'outOfBounds', rangeText, pageCount } };
    }
    if (firstNumber > lastNumber) return { ok: false, error: { code: 'reversed', rangeText } };
    ranges.push({ firstNumber, lastNumber });
  }
  return { ok: true, ranges };
}

/** One range for each page. */
export function listSinglePageRanges(pageCount: number): PageRange[] {
  return Array.from({ length: pageCount }, (_, index) => ({
    firstNumber: index + 1,
    lastNumber: index + 1,
  }));
}

export function listPageIndexes({ firstNumber, lastNumber }: PageRange): number[] {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => firstNumber - 1 + index,
  );
}

export function formatPageRange({ firstNumber, lastNumber }: PageRange): string {
  return firstNumber === lastNumber ? `${firstNumber}` : `${firstNumber}-${lastNumber}`;
}
