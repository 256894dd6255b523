import { sayFraction, sayMoney, sayNumber, sayOrdinal, sayTime } from './numberWords.js';
import { FRACTION, parseMathText } from './parseMathText.js';
import { spellUnits } from './unitWords.js';

const SYMBOLS = {
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '/': 'over',
  '=': 'equals',
  '≠': 'is not equal to',
  '≈': 'is about',
  '<': 'is less than',
  '>': 'is greater than',
  '≤': 'is less than or equal to',
  '≥': 'is greater than or equal to',
  '[': 'open bracket',
  ']': 'close bracket',
  '{': 'open brace',
  '}': 'close brace',
};
const SYMBOL = new RegExp(`[${Object.keys(SYMBOLS).join('').replace(']', '\\]')}]`, 'g');

const POWERS = { 2: 'squared', '²': 'squared', 3: 'cubed', '³': 'cubed' };

const QUADRANTS = ['I', 'II', 'III', 'IV'];

const sayPower = (exponent) => ` ${POWERS[exponent] ?? `to the power of ${exponent}`}`;

const sayMixed = (_, whole, top, bottom) =>
  ` ${whole ? `${whole} and ` : ''}${sayFraction(top, bottom)}`;

// Parentheses that group a sum change its value. Around a point or an aside they are silent.
const sayGroup = (_, inside) =>
  /[+−×÷]/.test(inside) ? `, open parenthesis, ${inside}, close parenthesis, ` : ` ${inside} `;

// In order: each step leaves digits for the last one to say.
const REWRITES = [
  [/\bQuadrant (IV|I{1,3})\b/g, (_, numeral) => `Quadrant ${QUADRANTS.indexOf(numeral) + 1}`],
  [/([\w|)]) \? (?=[\d−|($])/g, '$1, ?, '],
  [/\|([^|]+)\|/g, 'the absolute value of $1'],
  [/(^|[\s([])[−-](?=[\d$.(?]|[a-z]\b)/g, '$1negative '],
  [/ - /g, ' − '],
  [/\$(\d+)(?= bills?\b)/g, '$1 dollar'],
  [/(?:\b(?:the )?point )?\(((?:negative )?[\w?.]+, (?:negative )?[\w?.]+)\)/gi, 'the point $1'],
  [/\$(\d+(?:,\d{3})*)\.(\d\d)\b/g, (_, dollars, cents) => sayMoney(dollars, cents)],
  [/\$(\d+(?:[,.]\d+)*|\?)/g, (_, dollars) => sayMoney(dollars)],
  [/\b(\d\d?):([0-5]\d)\b(?: ([ap])\.m\.)?/g, (_, hour, past, half) => sayTime(hour, past, half)],
  [/([\d?])(?: : |:|–)(?=[\d?])/g, '$1 to '],
  [/(\d) R ?(?=[\d?])/g, '$1 remainder '],
  [new RegExp(FRACTION, 'g'), sayMixed],
  [/\^(\d+|[a-z]\b|\?)|[²³]/g, (raised, exponent) => sayPower(exponent ?? raised)],
  [/(^|[\s([−+×÷=])\?/g, '$1 blank'],
  [/([\d)])\(/g, '$1 × ('],
  [/\(([^()]*)\)/g, sayGroup],
  [/\(([^()]*)\)/g, sayGroup],
  [SYMBOL, (symbol) => ` ${SYMBOLS[symbol]} `],
  [/\b(\d{1,9})(?:st|nd|rd|th)\b/g, (_, digits) => sayOrdinal(digits)],
  [/\b(by \d+)s\b/g, (_, step) => `by ${sayNumber(step.slice(3))}s`.replace(/xs$/, 'xes')],
  [/(\d)(?=[A-Za-z])/g, '$1 '],
  [/\d+(?:,\d{3}\b)*(?:\.\d+)?|\B\.\d+/g, sayNumber],
  [/\s+/g, ' '],
  [/ (?=[.,?!:;])/g, ''],
  [/(^|[.?!:]),+|,+(?=[.,?!:;]| ?$)/g, '$1'],
];

const sayLine = ({ text }) =>
  REWRITES.reduce(
    (line, [pattern, words]) => line.replace(pattern, words),
    spellUnits(text),
  ).trim();

/** A problem's text as a teacher would read it out: "2 1/3" is "two and one third". */
export function toSpeech(text) {
  const lines = parseMathText(text).map(sayLine);
  const withPause = (line, index) =>
    index < lines.length - 1 && !/[.,?!:]$/.test(line) ? `${line}.` : line;
  return lines.map(withPause).join(' ');
}
