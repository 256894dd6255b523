import {
  calculate,
  countTheJumps,
  fixTheError,
  goesEvenly,
  missingNumber,
  not,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import {
  areAlike,
  division,
  FITTING_IN,
  fractions,
  hasNoUnitFraction,
  mixedNumbers,
} from '../../templates/fractions/index.js';

const quotients = pairs(
  division,
  [mixedNumbers([2, 3, 4], 1, 3), fractions([2, 3, 4, 6]), goesEvenly],
  [
    mixedNumbers([2, 3, 4, 5], 3, 9),
    mixedNumbers([2, 3, 4, 5, 8], 0, 2),
    goesEvenly,
    hasNoUnitFraction,
  ],
  [
    mixedNumbers([2, 3, 4, 5, 6, 8], 2, 8),
    mixedNumbers([2, 3, 4, 5, 6], 1, 3),
    not(goesEvenly),
    not(areAlike),
  ],
);

export default {
  title: 'Divide mixed numbers',
  standards: ['6.NS.A.1'],
  kinds: {
    divideMixed: calculate(quotients),
    fitInMixedStory: story(quotients, [FITTING_IN]),
    jumpsToMixed: countTheJumps(quotients),
    missingMixedDivisor: missingNumber(quotients, '÷'),
    fixTheQuotient: fixTheError(quotients),
  },
  weights: { missingMixedDivisor: 0.6, fixTheQuotient: 0.5 },
};
