import { parseMathText } from '@tenleaf/rules/text';
import { emsOf as exactEmsOf } from '@/theme/letterWidths';

// With a margin, because text that is a pixel too wide breaks in two.
const emsOf = (text) => exactEmsOf(text) * 1.06;

export const WORD_GAP = 0.28;
export const FRACTION_SCALE = 0.85;

const PIECE_WIDTHS = {
  text: ({ text }) => emsOf(text),
  power: ({ text }) => emsOf(text) * 0.65,
  blank: () => 1.15,
  fraction: ({ whole, top, bottom }) =>
    emsOf(whole ?? '') + Math.max(emsOf(top), emsOf(bottom)) * FRACTION_SCALE + 0.45,
};

const wordWidth = (word) => word.reduce((sum, piece) => sum + PIECE_WIDTHS[piece.type](piece), 0);

/** About how many ems wide a parsed line is. */
export const lineWidth = ({ words }) =>
  words.reduce((sum, word) => sum + wordWidth(word) + WORD_GAP, -WORD_GAP);

export const textWidth = (text) => Math.max(0, ...parseMathText(text).map(lineWidth));

export const hasFraction = (text) =>
  parseMathText(text).some(({ words }) => words.flat().some(({ type }) => type === 'fraction'));

/** The largest size between `least` and `most` at which `ems` fit in `room` pixels. */
export const sizeToFit = (ems, room, least, most) =>
  Math.max(least, Math.min(most, Math.floor(room / ems)));

const OPERATOR = /^[+−×÷=<>≤≥:]$/;
const LONGEST_PHRASE = 9;

const UNIT = /^(mm|cm|km|m|ft|yd|mi|kg|g|lb|oz|mL|L|in(?=.))[²³]?[.,?]?$/;

const isOperator = (word) => word.length === 1 && OPERATOR.test(word[0].text);
const textOf = (words) =>
  words
    .flat()
    .map(({ text = '0' }) => text)
    .join('');

const isOneTerm = (before, next) =>
  /\([^)]*$/.test(textOf(before)) || (/\d$/.test(textOf(before)) && UNIT.test(textOf(next)));

const isOneSum = (before, next) => isOperator(next[0]) || isOperator(before.at(-1));

function joinPhrases(phrases, belongTogether) {
  const joined = [];
  for (const next of phrases) {
    const before = joined.at(-1);
    const fits = before && lineWidth({ words: [...before, ...next] }) <= LONGEST_PHRASE;
    if (fits && belongTogether(before, next)) before.push(...next);
    else joined.push(next);
  }
  return joined;
}

/** Groups a line's words so that no bracket, measure or short sum is split over two lines. */
export function phrasesOf({ words }) {
  const terms = joinPhrases(
    words.map((word) => [word]),
    isOneTerm,
  );
  return joinPhrases(terms, isOneSum);
}
