import { normalizeDigits } from './digits';

const DEVANAGARI = /[\u0900-\u097f]/;
const WORD_SEPARATORS = /[\s_.,()-]+/;
/** The nukta, which keyboards add or omit at will: फ़ोटो and फोटो are one word. */
const NUKTA = /\u093c/g;
const MIN_SOUND_KEY_LENGTH = 2;

/** The usual Latin spelling of each Devanagari letter. The inherent vowel and its sign have none. */
const LETTERS_BY_SPELLING = {
  a: 'अआ', i: 'इईिी', u: 'उऊुू', e: 'एऐेै', o: 'ओऔऑोौॉ', ri: 'ऋृ',
  k: 'क', kh: 'ख', g: 'ग', gh: 'घ', ch: 'चछ', j: 'ज', jh: 'झ',
  t: 'टठतथ', d: 'डढदध', n: 'ङञणनंँ', p: 'प', f: 'फ', b: 'ब', bh: 'भ', m: 'म',
  y: 'य', r: 'र', l: 'ल', v: 'व', sh: 'शष', s: 'स', h: 'ह', '': 'ा्ः',
}; // prettier-ignore

const SPELLINGS_BY_LETTER = new Map(
  Object.entries(LETTERS_BY_SPELLING).flatMap(([spelling, letters]) =>
    [...letters].map((letter) => [letter, spelling] as const),
  ),
);

/** Merges the Latin spellings of one sound, in this order. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/([td])h/g, '$1'],
  [/c(?!h)|q/g, 'k'],
  [/x/g, 'ksh'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/(?!^)a/g, ''],
  [/(.)\1+/g, '$1'],
];

function splitWords(text: string): string[] {
  const foldedText = normalizeDigits(text).normalize('NFD').replace(NUKTA, '').toLowerCase();
  return foldedText.split(WORD_SEPARATORS).filter(Boolean);
}

/** The same for "aadhaar", "adhar" and "आधार". */
function getSoundKey(word: string): string {
  const latinWord = [...word].map((letter) => SPELLINGS_BY_LETTER.get(letter) ?? letter).join('');
  return SPELLING_RULES.reduce((key, [pattern, text]) => key.replace(pattern, text), latinWord);
}

function createWordMatcher(term: string): (word: string) => boolean {
  const isDevanagari = DEVANAGARI.test(term);
  const soundKey = getSoundKey(term);
  return (word) =>
    word.includes(term) ||
    (DEVANAGARI.test(word) !== isDevanagari &&
      soundKey.length >= MIN_SOUND_KEY_LENGTH &&
      getSoundKey(word).startsWith(soundKey));
}

/**
 * A name matches when it contains each word of `query`, in any order. A word in the other script
 * matches by its sound, so "asha" finds "आशा".
 */
export function createNameMatcher(query: string): (name: string) => boolean {
  const matchers = splitWords(query).map(createWordMatcher);
  return (name) => matchers.every((matchesWord) => splitWords(name).some(matchesWord));
}
