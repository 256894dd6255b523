import { frac } from '../../kit/index.js';
import {
  calculate,
  goesEvenly,
  missingNumber,
  not,
  pairs,
  posing,
  story,
} from '../../templates/calculations/index.js';
import {
  areUnrelated,
  division,
  FITTING_IN,
  fractions,
  hasNoUnitFraction,
  shapes,
} from '../../templates/fractions/index.js';

const HARD_BOTTOMS = [7, 8, 9, 10, 12, 15, 16];

const quotients = pairs(
  division,
  [fractions([2, 3, 4, 5]), fractions([4, 6, 8, 9, 10, 12]), goesEvenly],
  [fractions([2, 3, 4, 5, 6]), fractions([3, 4, 5, 8]), not(goesEvenly)],
  [fractions(HARD_BOTTOMS), fractions(HARD_BOTTOMS), areUnrelated, hasNoUnitFraction],
);

const compareTheBars = posing(({ first, second }) => {
  if (Math.max(first.bottom, second.bottom) > 12) return null;
  const bars = [first, second].map(({ top, bottom }, index) => ({
    parts: bottom,
    filled: top,
    label: 'AB'[index],
  }));
  return {
    prompt: 'Each bar shows a fraction. Divide fraction A by fraction B.',
    figure: shapes('bar', bars),
    lead: `A shows ${first} and B shows ${second}, so find ${first} ÷ ${second}.`,
  };
});

const pickTheProduct = posing(({ first, second, rewritten }) => {
  const [firstFlipped, secondFlipped] = [first, second].map(({ value }) => frac(value.inverse()));
  return {
    prompt: `Which has the same value as ${first} ÷ ${second}?`,
    answer: rewritten,
    tiles: [`${firstFlipped} × ${secondFlipped}`],
    steps: [
      `Keep ${first} as it is. The reciprocal of ${second} is ${secondFlipped}.`,
      `Dividing is multiplying by the reciprocal: ${first} ÷ ${second} = ${rewritten}.`,
    ],
    mistakes: {
      flipsFirstFraction: `${firstFlipped} × ${second}`,
      multipliesWithoutFlipping: `${first} × ${second}`,
    },
  };
});

export default {
  title: 'Divide a fraction by a fraction',
  standards: ['6.NS.A.1'],
  kinds: {
    divideFractions: calculate(quotients),
    divideTheBars: compareTheBars(quotients),
    fitInFractionStory: story(quotients, [FITTING_IN]),
    missingDivisor: missingNumber(quotients, '÷'),
    pickTheProduct: pickTheProduct(quotients),
  },
  weights: { missingDivisor: 0.6, pickTheProduct: 0.4 },
};
