/** The code point of zero in each script that an Indian keyboard can type digits in. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Extended Arabic-Indic (Urdu)
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0xff10, // Fullwidth
];

/** Zero-width and direction marks, which arrive with pasted text. */
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
/** Western (100,000) or Indian (1,00,000) digit grouping. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}(,\d{3})*|[1-9]\d?(,\d{2})+),\d{3}(\.\d*)?$/;
const NUMBER_WITH_COMMA = /^[\d.]*\d,\d[\d.,]*$/;

export type NumberError = 'empty' | 'notANumber' | 'ambiguous';
export type ParsedNumber = { ok: true; value: number } | { ok: false; error: NumberError };

/** Replaces the digits of other scripts with ASCII digits, and removes invisible marks. */
export function normalizeDigits(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(/[^ -~]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/**
 * Parses a typed, unsigned decimal number. A comma that is not digit grouping ("1,5") is
 * `ambiguous`, since it could mean 1.5 or 15.
 */
export function parseNumber(text: string): ParsedNumber {
  const normalized = normalizeDigits(text).trim();
  if (normalized === '') return { ok: false, error: 'empty' };
  if (PLAIN_NUMBER.test(normalized) || GROUPED_NUMBER.test(normalized)) {
    return { ok: true, value: Number(normalized.replace(/,/g, '')) };
  }
  return { ok: false, error: NUMBER_WITH_COMMA.test(normalized) ? 'ambiguous' : 'notANumber' };
}

/** Returns undefined unless `text` is an integer in the inclusive range, in any script's digits. */
export function parseInteger(text: string, minimum: number, maximum: number): number | undefined {
  const parsed = parseNumber(text);
  if (!parsed.ok || !Number.isInteger(parsed.value)) return undefined;
  return parsed.value >= minimum && parsed.value <= maximum ? parsed.value : undefined;
}
