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

/** Groups a line's words so that a short sum is never split over two lines. */
export function phrasesOf({ words }) {
  const isOperator = (word) => word.length === 1 && OPERATOR.test(word[0].text);
  const phrases = [];
  for (const word of words) {
    const phrase = phrases.at(-1);
    const continuesSum = phrase && (isOperator(word) || isOperator(phrase.at(-1)));
    if (continuesSum && lineWidth({ words: [...phrase, word] }) <= LONGEST_PHRASE)
      phrase.push(word);
    else phrases.push([word]);
  }
  return phrases;
}
