const TERM = String.raw`\d+(?:[,.]\d+)*[a-z]?\b|\b[a-z]\b|\?`;

/** Captures a mixed number's whole part, if any, then the top and the bottom. */
export const FRACTION = String.raw`(?:(\d+(?:,\d{3})*) (?=[\d?]+/))?(${TERM})/(${TERM})`;

const POWER = String.raw`\^(\d+|[a-z]\b|\?)`;
const PIECE = new RegExp(
  String.raw`${FRACTION}|${POWER}|(\s+)|\d+(?:[,.:]\d+)*|[A-Za-z]+|\S`,
  'gu',
);

// A question mark that follows a word or a number ends a sentence.
const BEFORE_BLANK = /(^|[($−+×÷=:[|-])$/;

function parseLine(line) {
  const words = [[]];
  for (const [piece, whole, top, bottom, exponent, gap] of line.matchAll(PIECE)) {
    const word = words[words.length - 1];
    const last = word[word.length - 1];
    const startsTerm = !last || (last.type === 'text' && BEFORE_BLANK.test(last.text));

    if (gap) words.push([]);
    else if (top) word.push({ type: 'fraction', whole: whole ?? null, top, bottom });
    else if (exponent) word.push({ type: 'power', text: exponent });
    else if (piece === '?' && startsTerm) word.push({ type: 'blank' });
    else if (last?.type === 'text') last.text += piece;
    else word.push({ type: 'text', text: piece });
  }
  return { text: line, isBare: !/[A-Za-z]{2}/.test(line), words };
}

/**
 * Splits a problem's plain text into lines of `{ text, isBare, words }`. A bare line is only math.
 * A word is the pieces between two spaces, each of them one of:
 * `{ type: 'text', text }`, `{ type: 'fraction', whole, top, bottom }`, `{ type: 'power', text }`
 * or `{ type: 'blank' }`.
 */
export function parseMathText(text) {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}
