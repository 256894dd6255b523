import { level } from '../../kit/index.js';

export const pickLetter = (random) => random.pick(['x', 'n', 'y', 'k']);

/** A coefficient or a constant that suits the difficulty. */
export const smallNumber = (random, difficulty) =>
  random.int(...level(difficulty, [2, 5], [3, 8], [4, 9]));
