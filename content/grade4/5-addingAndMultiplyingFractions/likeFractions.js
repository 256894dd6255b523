// What the unit's lessons draw their like fractions from.
import { level } from '../../kit/index.js';

const BOTTOMS = [
  [3, 4, 5, 6, 8],
  [5, 6, 8, 10, 12],
  [5, 6, 8, 10, 12],
];

/** `drawWith` gets a list of one denominator, and gives the draw for fractions that share it. */
export const sharingABottom = (drawWith) => (random, difficulty) =>
  drawWith([random.pick(level(difficulty, ...BOTTOMS))])(random, difficulty);
