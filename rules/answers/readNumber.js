import { Fraction } from 'fraction.js';

export const MAX_ANSWER_LENGTH = 200;

// Commas count only as thousands separators: "1,5" could be 15 or 1.5.
const DIGITS = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)`;
const DECIMAL = new RegExp(String.raw`^(-)?(${DIGITS})?(?:\.(\d+))?$`);
const FRACTION = new RegExp(String.raw`^(-)?(?:(${DIGITS}) )?(${DIGITS})/(${DIGITS})$`);

const toInteger = (digits = '0') => BigInt(digits.replace(/,/g, ''));
const signed = (minus, value) => (minus ? value.neg() : value);

function tidy(text) {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^[-−] ?/, '-')
    .replace(/ ?([/.]) ?/g, '$1');
}

function readDecimal([, minus, whole, places]) {
  if (whole === undefined && places === undefined) return null;
  const scale = toInteger(`1${'0'.repeat(places?.length ?? 0)}`);
  const value = new Fraction(toInteger(whole) * scale + toInteger(places), scale);
  return { value: signed(minus, value), notation: places === undefined ? 'whole' : 'decimal' };
}

function readFraction([, minus, whole, topDigits, bottomDigits]) {
  const top = toInteger(topDigits);
  const bottom = toInteger(bottomDigits);
  if (!bottom) return null;
  const value = new Fraction(toInteger(whole) * bottom + top, bottom);
  const notation = toInteger(whole) ? 'mixed' : 'fraction';
  return { value: signed(minus, value), notation, top, bottom };
}

/**
 * Reads "12", "1,200", "-0.5", "3/8" or "2 1/5" exactly, as `{ value, notation, top, bottom }`.
 * Gives null for text that is unfinished or could mean two numbers.
 */
export function readNumber(text) {
  if (typeof text !== 'string' || text.length > MAX_ANSWER_LENGTH) return null;
  const tidied = tidy(text);
  const decimal = DECIMAL.exec(tidied);
  if (decimal) return readDecimal(decimal);
  const fraction = FRACTION.exec(tidied);
  return fraction && readFraction(fraction);
}
