// A fraction as it is written, so that 2/4 stays apart from 1/2 and 1 1/2 from 3/2.
import { exact, gcd, mixed, plural, range } from '../../kit/index.js';

export const FRACTION_PAD = ['fraction'];

/** Prints as "3/4", "2 3/4" or "2". `pieces` is its numerator as one fraction. */
export function fraction(top, bottom, whole = 0) {
  const pieces = whole * bottom + top;
  const text = [whole, top && `${top}/${bottom}`].filter(Boolean).join(' ') || '0';
  return { whole, top, bottom, pieces, value: exact(pieces, bottom), toString: () => text };
}

export const wholeNumber = (whole) => fraction(0, 1, whole);

export const withWholesOut = (pieces, bottom) =>
  fraction(pieces % bottom, bottom, Math.floor(pieces / bottom));

export const renamed = ({ top, bottom, whole }, newBottom) =>
  fraction((top * newBottom) / bottom, newBottom, whole);

/** "10/8 = 1 1/4", or just "3/8" when it is already as simple as it gets. */
export const simplified = (number) => [...new Set([`${number}`, mixed(number)])].join(' = ');

const PIECE_NAMES = {
  1: 'whole',
  2: 'half',
  3: 'third',
  4: 'fourth',
  5: 'fifth',
  6: 'sixth',
  7: 'seventh',
  8: 'eighth',
  9: 'ninth',
  10: 'tenth',
  12: 'twelfth',
};

export const pieceName = (bottom, amount) => plural(PIECE_NAMES[bottom], amount);

/** "3 fourths" or "1 half". */
export const piecesOf = (amount, bottom) => `${amount} ${pieceName(bottom, amount)}`;

// Each of these gives a draw: a function of `random`.

export const wholes = (least, most) => (random) => wholeNumber(random.int(least, most));

export const unitFractions = (bottoms) => (random) => fraction(1, random.pick(bottoms));

export const mixedNumbers = (bottoms, least, most) => (random) => {
  const bottom = random.pick(bottoms);
  const top = random.pick(range(1, bottom - 1).filter((it) => gcd(it, bottom) === 1));
  return fraction(top, bottom, random.int(least, most));
};

/** Under 1 and in lowest terms. */
export const fractions = (bottoms) => mixedNumbers(bottoms, 0, 0);

/** With any numerator, such as 4/6. Under 1 unless a range of wholes is given. */
export const anyFractions =
  (bottoms, least = 0, most = 0) =>
  (random) => {
    const bottom = random.pick(bottoms);
    return fraction(random.int(1, bottom - 1), bottom, random.int(least, most));
  };
