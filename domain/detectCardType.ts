import { CARD_TYPE_IDS, CARD_TYPES, type CardMarker, type CardType } from './cardTypes';

const MENTION_SCORE = 1;
const HEADING_SCORE = 2;
const MIN_SCORE = 2;
/** A phrase matches with one wrong, missing or extra letter in this many. */
const LETTERS_PER_ERROR = 8;
/** A heading makes up at least this part of its line. A mention inside a sentence does not. */
const MIN_HEADING_FRACTION = 0.45;

const NUKTAS_AND_JOINERS = /[\u093c\u200c\u200d]/g;
const NON_LETTERS = /[^\p{L}\p{M}\p{N}]/gu;

function normalizeText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(NUKTAS_AND_JOINERS, '');
}

const keepLetters = (text: string) => text.replace(NON_LETTERS, '');

/** The least edit distance between `phrase` and any substring of `text` (Sellers' algorithm). */
function getSubstringDistance(phrase: string, text: string): number {
  const distances = Array.from({ length: phrase.length + 1 }, (_, index) => index);
  let leastDistance = phrase.length;
  for (const character of text) {
    let diagonal = 0;
    for (let index = 1; index <= phrase.length; index++) {
      const substitution = diagonal + (phrase[index - 1] === character ? 0 : 1);
      diagonal = distances[index];
      distances[index] = Math.min(substitution, diagonal + 1, distances[index - 1] + 1);
    }
    leastDistance = Math.min(leastDistance, distances[phrase.length]);
  }
  return leastDistance;
}

/** The number of letters that `marker` matches in normalized `text`; 0 when it is absent. */
function getMatchLength(marker: CardMarker, text: string): number {
  if (typeof marker !== 'string') return keepLetters(marker.exec(text)?.[0] ?? '').length;
  const phrase = keepLetters(normalizeText(marker));
  const maxDistance = Math.floor(phrase.length / LETTERS_PER_ERROR);
  return getSubstringDistance(phrase, keepLetters(text)) <= maxDistance ? phrase.length : 0;
}

function isHeading(marker: CardMarker, text: string): boolean {
  return text
    .split('\n')
    .some((line) => getMatchLength(marker, line) > keepLetters(line).length * MIN_HEADING_FRACTION);
}

function getScore(type: CardType, text: string): number {
  const { headings, hints } = CARD_TYPES[type];
  const isMentioned = (marker: CardMarker) => getMatchLength(marker, text) > 0;
  return headings
    .filter(isMentioned)
    .reduce(
      (score, marker) => score + (isHeading(marker, text) ? HEADING_SCORE : MENTION_SCORE),
      hints.filter(isMentioned).length * MENTION_SCORE,
    );
}

/** The type that the recognised text of a card's sides indicates; undefined if weak or tied. */
export function detectCardType(sideTexts: string[]): CardType | undefined {
  const text = normalizeText(sideTexts.join('\n'));
  const [best, runnerUp] = CARD_TYPE_IDS.map((type) => ({
    type,
    score: getScore(type, text),
  })).sort((first, second) => second.score - first.score);
  return best.score >= MIN_SCORE && best.score > runnerUp.score ? best.type : undefined;
}
