// What a lesson file imports. docs/course.md shows how the parts fit.
export { digitAt, exact, frac, gcd, lcm, mixed, money, num, range, sum } from './numbers.js';
export { agree, an, capitalize, count, inWords, list, plural } from './words.js';

/** One of three values, by difficulty: `random.int(2, level(difficulty, 5, 10, 20))`. */
export const level = (difficulty, ...values) => values[difficulty - 1];
