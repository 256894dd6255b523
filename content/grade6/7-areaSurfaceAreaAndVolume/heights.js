import { exact, num } from '../../kit/index.js';

/** A dashed height from a point straight down to the level `foot`. */
export const heightLine = ([x, y], label, foot = 0) => ({
  from: [x, y],
  to: [x, foot],
  dashed: true,
  rightAngle: true,
  label,
});

export const halved = (product) => num(exact(product, 2));
