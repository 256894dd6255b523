import { num } from '../../kit/index.js';
import { expressionOf, posing } from '../calculations/index.js';

/** Gives the digits of a product, so that only its point is left to find. */
export const placeThePoint = posing((working) => {
  const { first, second, steps } = working;
  const fact = `${num(first.units)} × ${num(second.units)} is ${num(first.units * second.units)}`;
  return { prompt: `You know that ${fact}.\n${expressionOf(working)} = ?`, steps: steps.slice(1) };
});
