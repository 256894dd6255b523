// Templates for × and ÷ take a `draw`, which gives two factors as [groups, size].
import { level, range } from '../../kit/index.js';

/** A draw from three pairs of lists, one pair for each difficulty. */
export const pairsFrom =
  (...levels) =>
  (random, difficulty) =>
    level(difficulty, ...levels).map(random.pick);

/** The numbers of a range that can't be multiplied just by writing a zero. */
export const unround = (first, last) => range(first, last).filter((number) => number % 10);

export const TENS = range(20, 90, 10);
export const HUNDREDS = range(200, 900, 100);
export const THOUSANDS = range(2000, 9000, 1000);
