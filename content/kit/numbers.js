import { readNumber } from '@tenleaf/rules';
import { Fraction } from 'fraction.js';

const MAX_DECIMAL_PLACES = 8;
const DECIMAL_SCALE = 10n ** BigInt(MAX_DECIMAL_PLACES);

export const isShortDecimal = (fraction) => DECIMAL_SCALE % fraction.d === 0n;

/** The exact value of a number, a Fraction or text such as "2 1/3". Null for float noise. */
export function valueOf(value) {
  if (value instanceof Fraction) return value;
  if (Number.isSafeInteger(value)) return new Fraction(value);
  const read = readNumber(String(value))?.value ?? null;
  return read && typeof value === 'number' && !isShortDecimal(read) ? null : read;
}

/** `exact(3, 8)`, `exact('4.6')` or `exact(7)`, as a Fraction. */
export function exact(value, divisor = 1) {
  const [top, bottom] = [valueOf(value), valueOf(divisor)];
  if (!top || !bottom) throw new RangeError(`${top ? divisor : value} is not an exact number`);
  return top.div(bottom);
}

const signOf = (fraction) => (fraction.s < 0n ? '−' : '');
const withCommas = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1,200", "22.5" or "−4". `places` pads with zeros and never rounds. */
export function num(value, places = 0) {
  const fraction = exact(value);
  if (!isShortDecimal(fraction)) throw new RangeError(`${frac(fraction)} has no exact decimal`);
  const [whole, digits = ''] = fraction.abs().toString().split('.');
  const decimals = digits.padEnd(places, '0');
  return signOf(fraction) + withCommas(whole) + (decimals && `.${decimals}`);
}

/** Lowest terms: "3/4", "7/3" or "2". Write `${top}/${bottom}` to leave a fraction unreduced. */
export function frac(value, divisor) {
  const fraction = exact(value, divisor);
  return signOf(fraction) + fraction.abs().toFraction();
}

/** Lowest terms with the wholes taken out: "2 1/3", "3/4" or "2". */
export function mixed(value, divisor) {
  const fraction = exact(value, divisor);
  return signOf(fraction) + fraction.abs().toFraction(true);
}

/** Dollars: "$3" or "$3.50". */
export function money(dollars) {
  const amount = exact(dollars);
  return `${signOf(amount)}$${num(amount.abs(), amount.d === 1n ? 0 : 2)}`;
}

/** Whole numbers from `first` to `last`, both included, counting up or down. */
export function range(first, last, step = 1) {
  const length = Math.floor(Math.abs(last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step * Math.sign(last - first));
}

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
export const gcd = (first, second) => exact(first).gcd(second).valueOf();
export const lcm = (first, second) => exact(first).lcm(second).valueOf();

/** The digit in a place: `digitAt(472, 10)` is 7. */
export const digitAt = (number, place) => Math.floor(number / place) % 10;
