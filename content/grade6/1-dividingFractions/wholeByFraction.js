import {
  calculate,
  countTheJumps,
  goesEvenly,
  missingNumber,
  not,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import {
  division,
  FITTING_IN,
  fractions,
  hasNoUnitFraction,
  mixedNumbers,
  wholes,
} from '../../templates/fractions/index.js';

const quotients = pairs(
  division,
  [wholes(2, 6), fractions([2, 3, 4, 5]), goesEvenly],
  [wholes(4, 15), fractions([3, 4, 5, 6, 8]), goesEvenly, hasNoUnitFraction],
  [wholes(4, 14), mixedNumbers([3, 4, 5, 6, 8], 0, 2), not(goesEvenly), hasNoUnitFraction],
);

export default {
  title: 'Divide a whole number by a fraction',
  standards: ['6.NS.A.1'],
  kinds: {
    jumpsToWhole: countTheJumps(quotients),
    fitInWholeStory: story(quotients, [FITTING_IN]),
    divideWhole: calculate(quotients),
    missingGroups: missingNumber(quotients, '×'),
  },
};
