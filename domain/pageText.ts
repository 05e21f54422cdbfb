export interface PageText {
  text: string;
  fontNames: string[];
  /** The part of the page that images cover, 0 to 1. */
  imageCoverage: number;
}

/** Anything but `sound` means that the page needs OCR. */
export type PageTextQuality = 'sound' | 'missing' | 'legacyFont' | 'unmapped' | 'brokenHindi';

/** A scan's own text is often just a page number or the scanner's name. */
const MIN_SCAN_COVERAGE = 0.3;
const MAX_CAPTION_LENGTH = 200;

/** Fonts that draw Devanagari at Latin code points. */
const LEGACY_FONT_NAME =
  /kruti|dev\s?lys|chanakya|shusha|shivaji|shree.?dev|akruti|aps.?dv|dv[bw]?.?tt|kundli|preeti|4cgandhi/i;

/** के, का, की, को, में, से, है, हैं, और and पर, as Kruti Dev and its many renamed copies store them. */
const LEGACY_WORDS = new Set([
  'ds',
  'dk',
  'dh',
  'dks',
  'esa',
  'ls',
  'gS',
  'gSA',
  'gSa',
  'vkSj',
  'ij',
]);
const MIN_LEGACY_WORD_KIND_COUNT = 3;
const MIN_LEGACY_WORD_FRACTION = 0.04;

/** Controls, private-use code points and U+FFFD: what a glyph without a Unicode mapping gives. */
const UNMAPPED_CHARACTER = /[\0-\b\u000e-\u001f\u007f-\u009f\ue000-\uf8ff\ufffd]/g;
const MAX_UNMAPPED_FRACTION = 0.05;

/** Accented letters and symbols of Latin-1. No language is made mostly of these. */
const LATIN_1_CHARACTER = /[\u00a1-\u00ff]/g;
const MAX_LATIN_1_FRACTION = 0.5;

const CONSONANT = '\u0915-\u0939\u0958-\u095f';
const NUKTA = '\u093c';
const VOWEL_SIGN_OR_VIRAMA = '\u093e-\u094d';
const NASAL_SIGN = '\u0901-\u0903';

/** Sequences that Hindi spelling never has, left by a space inside a word or a misordered glyph. */
const BROKEN_HINDI = new RegExp(
  [
    `(^|[^${CONSONANT}${NUKTA}\u200c\u200d])[${VOWEL_SIGN_OR_VIRAMA}]`,
    `(^|[^${CONSONANT}])${NUKTA}`,
    `(^|\\s)[${NASAL_SIGN}]`,
    `[\u0900-\u097f]${UNMAPPED_CHARACTER.source}`,
  ].join('|'),
);

export function assessPageText({ text, fontNames, imageCoverage }: PageText): PageTextQuality {
  const words = text.split(/\s+/).filter(Boolean);
  const length = words.join('').length;
  const getFraction = (pattern: RegExp) => (text.match(pattern)?.length ?? 0) / length;

  if (length === 0) return 'missing';
  if (length < MAX_CAPTION_LENGTH && imageCoverage > MIN_SCAN_COVERAGE) return 'missing';
  if (fontNames.some((name) => LEGACY_FONT_NAME.test(name)) || hasLegacyWords(words)) {
    return 'legacyFont';
  }
  if (getFraction(LATIN_1_CHARACTER) > MAX_LATIN_1_FRACTION) return 'legacyFont';
  if (getFraction(UNMAPPED_CHARACTER) > MAX_UNMAPPED_FRACTION) return 'unmapped';
  // One visible defect is enough: a space before a consonant splits a word and leaves no trace.
  return BROKEN_HINDI.test(text) ? 'brokenHindi' : 'sound';
}

function hasLegacyWords(words: string[]): boolean {
  const matches = words.filter((word) => LEGACY_WORDS.has(word));
  return (
    new Set(matches).size >= MIN_LEGACY_WORD_KIND_COUNT &&
    matches.length / words.length >= MIN_LEGACY_WORD_FRACTION
  );
}
