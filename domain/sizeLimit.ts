import { normalizeDigits, parseNumber, type NumberError } from './digits';

export const KB_PER_MB = 1024;
const MIN_LIMIT_KB = 5;
const MAX_LIMIT_KB = 10 * KB_PER_MB;
const MIN_MINIMUM_KB = 1;
export const LIMIT_PRESETS_KB = [20, 50, 100, 200, 500, KB_PER_MB, 2 * KB_PER_MB] as const;

export type SizeUnit = 'KB' | 'MB';
export type SizeLimitError = NumberError | 'tooSmall' | 'tooLarge';
export type ParsedSize = { ok: true; valueKB: number } | { ok: false; error: SizeLimitError };

const UNIT_SUFFIXES: { unit: SizeUnit; pattern: RegExp }[] = [
  { unit: 'KB', pattern: /(k|k\.?\s?b|kib|kilo\s?bytes?|के\.?\s?बी|किलोबाइट)\.?$/i },
  { unit: 'MB', pattern: /(m|m\.?\s?b|mib|mega\s?bytes?|एम\.?\s?बी|मेगाबाइट)\.?$/i },
];

/** Parses a typed maximum size. A unit in `text` overrides `unit`. */
export function parseSizeLimit(text: string, unit: SizeUnit): ParsedSize {
  return parseSize(text, unit, MIN_LIMIT_KB);
}

/** Parses a typed minimum size. The caller checks that it is below the maximum. */
export function parseMinimumSize(text: string, unit: SizeUnit): ParsedSize {
  return parseSize(text, unit, MIN_MINIMUM_KB);
}

function parseSize(text: string, defaultUnit: SizeUnit, lowerBoundKB: number): ParsedSize {
  const normalized = normalizeDigits(text).trim();
  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(normalized));
  const number = parseNumber(suffix ? normalized.replace(suffix.pattern, '') : normalized);
  if (!number.ok) {
    return suffix && number.error === 'empty' ? { ok: false, error: 'notANumber' } : number;
  }

  const valueKB = (suffix?.unit ?? defaultUnit) === 'MB' ? number.value * KB_PER_MB : number.value;
  if (valueKB < lowerBoundKB) return { ok: false, error: 'tooSmall' };
  if (valueKB > MAX_LIMIT_KB) return { ok: false, error: 'tooLarge' };
  return { ok: true, valueKB };
}
