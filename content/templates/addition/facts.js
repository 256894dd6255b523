// A fact is `{ first, second, total }`. One fact serves addition (first + second) and subtraction
// (total − second). The kinds in this folder take a drawer of facts and fit their working to it.
import { level, sum } from '../../kit/index.js';
import { carriesIn } from './columnMethod.js';

/** A whole number from `[least, most]`, or from `[least, most, step]`. */
export const drawFrom = (random, [least, most, step = 1]) =>
  least + step * random.int(0, Math.floor((most - least) / step));

// A 40 that turns up among two-digit numbers makes a problem easier than its difficulty says.
const isRoundByChance = (number, [least, , step]) => !step && least > 10 && number % 10 === 0;

/**
 * A drawer of facts, from a recipe for each difficulty: spans for `first` and `second` and, if they
 * matter, a span for `total`, the number of `carries` and any other test, `where`.
 */
export const facts =
  (...recipes) =>
  (random, difficulty) => {
    const recipe = level(difficulty, ...recipes);
    const { total: [least, most] = [0, Infinity], carries, where = () => true } = recipe;
    const [first, second] = [drawFrom(random, recipe.first), drawFrom(random, recipe.second)];
    if (isRoundByChance(first, recipe.first) || isRoundByChance(second, recipe.second)) return null;
    const fact = { first, second, total: first + second };
    const carriesFit = carries === undefined || carriesIn([first, second]) === carries;
    return carriesFit && fact.total >= least && fact.total <= most && where(fact) ? fact : null;
  };

/** A drawer of several addends, from recipes of `{ spans, most }`. */
export const addends =
  (...recipes) =>
  (random, difficulty) => {
    const { spans, most } = level(difficulty, ...recipes);
    const numbers = spans.map((span) => drawFrom(random, span));
    return sum(numbers) <= most ? numbers : null;
  };

/** Makes `template(drawer)` out of a kind that is handed its numbers. */
export const template = (kind) => (draw) => (random, difficulty) => {
  const drawn = draw(random, difficulty);
  return drawn === null ? null : kind(drawn, random, difficulty);
};

export const WITHIN_10 = facts(
  { first: [1, 5], second: [1, 4], total: [3, 6] },
  { first: [2, 7], second: [1, 5], total: [6, 9] },
  { first: [2, 7], second: [3, 8], total: [8, 10] },
);

export const ACROSS_TEN = facts(
  { first: [8, 9], second: [2, 6], total: [11, 14] },
  { first: [6, 9], second: [4, 8], total: [11, 16] },
  { first: [3, 9], second: [6, 9], total: [12, 18] },
);

export const REGROUP_WITHIN_100 = facts(
  { first: [14, 39], second: [4, 9], carries: 1 },
  { first: [15, 49], second: [13, 29], carries: 1 },
  { first: [16, 69], second: [25, 59], total: [71, 99], carries: 1 },
);

export const WITHIN_100 = facts(
  { first: [11, 35], second: [11, 24], carries: 0 },
  { first: [15, 49], second: [12, 29], carries: 1 },
  { first: [24, 68], second: [16, 49], total: [60, 99], carries: 1 },
);

export const WITHIN_1000 = facts(
  { first: [111, 345], second: [111, 234], carries: 0 },
  { first: [125, 590], second: [114, 390], carries: 1 },
  { first: [146, 689], second: [135, 489], total: [400, 999], carries: 2 },
);

export const REGROUP_WITHIN_1000 = facts(
  { first: [115, 359], second: [15, 69], carries: 1 },
  { first: [135, 590], second: [124, 390], carries: 1 },
  { first: [156, 689], second: [145, 589], total: [500, 999], carries: 2 },
);
