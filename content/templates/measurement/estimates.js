import { level } from '../../kit/index.js';
import { measured } from './amounts.js';

const BENCHMARKS = {
  inch: 'A small paper clip is about 1 inch long.',
  foot: 'A big shoe is about 1 foot long.',
  centimeter: 'Your finger is about 1 centimeter wide.',
  meter: 'A door is about 1 meter wide.',
  gram: 'A paper clip weighs about 1 gram.',
  kilogram: 'A big book weighs about 1 kilogram.',
  milliliter: 'A milliliter is only about 20 drops.',
  liter: 'A tall water bottle holds about 1 liter.',
};

/**
 * Choosing a sensible amount. Each of `things` is `[question, amount, unit, wrongUnit]`. Harder
 * problems also offer amounts that are ten times too much.
 */
export const bestEstimate = (things) => (random, difficulty) => {
  if (difficulty === 3) return null;
  const [question, amount, unit, wrongUnit] = random.pick(things);
  const answer = measured(amount, unit);
  const wrong = [measured(amount, wrongUnit), measured(amount * 10, unit)];
  return {
    prompt: `About how ${question}?`,
    answer,
    tiles: [],
    steps: [
      BENCHMARKS[unit],
      BENCHMARKS[wrongUnit],
      `Picture each choice. Only ${answer} makes sense.`,
    ],
    mistakes: { misjudgesUnitSize: wrong.slice(0, level(difficulty, 1, 2)) },
  };
};
