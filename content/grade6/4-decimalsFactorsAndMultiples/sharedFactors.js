import { gcd, range } from '../../kit/index.js';

/** Two numbers whose greatest common factor is one of `factors`, and their `multipliers` of it. */
export function drawWithCommonFactor(random, factors, [least, most]) {
  const factor = random.pick(factors);
  const multipliers = random.sample(range(least, most), 2);
  if (gcd(...multipliers) > 1) return null;
  const numbers = multipliers.map((multiplier) => multiplier * factor);
  return { numbers, factor, multipliers, multiple: numbers[0] * multipliers[1] };
}

/** A kind that is handed the two numbers, whenever a draw gives any. */
export const withNumbers = (draw) => (write) => (random, difficulty) => {
  const drawn = draw(random, difficulty);
  return drawn && write(drawn, random, difficulty);
};
