// Fractions and decimals share these kinds by sharing one shape, the working of a calculation:
// `{ first, sign, second, answer, keys, steps, mistakes, picture }`, with three steps at most so
// that a kind can put one of its own in front.
import { level } from '../../kit/index.js';

/**
 * Draws two numbers and gives their working. Each difficulty is `[drawFirst, drawSecond, ...tests]`,
 * and a pair that fails a test is drawn again.
 */
export const pairs =
  (work, ...levels) =>
  (random, difficulty) => {
    const [drawFirst, drawSecond, ...tests] = level(difficulty, ...levels);
    const numbers = [drawFirst(random), drawSecond(random)];
    return tests.every((test) => test(...numbers)) ? work(...numbers) : null;
  };

export const anyOf =
  (...draws) =>
  (random, ...rest) =>
    random.pick(draws)(random, ...rest);

export const not =
  (test) =>
  (...numbers) =>
    !test(...numbers);

export const goesEvenly = (first, second) => first.value.divisible(second.value);
export const firstIsLarger = (first, second) => first.value.gt(second.value);

/** Makes a template: given a draw, it is a kind that poses each working in its own way. */
export const posing = (pose) => (draw, options) => (random, difficulty) => {
  const working = draw(random, difficulty);
  const posed = working && pose(working, { random, difficulty, options });
  if (!posed) return null;
  const { answer, keys, mistakes, steps } = working;
  const { lead, ...draft } = posed;
  return { answer, keys, mistakes, steps: [lead, ...steps], ...draft };
};

export const expressionOf = ({ first, sign, second }) => `${first} ${sign} ${second}`;
