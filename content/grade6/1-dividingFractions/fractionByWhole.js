import {
  calculate,
  fixTheError,
  missingNumber,
  pairs,
  readTheTape,
  story,
} from '../../templates/calculations/index.js';
import {
  division,
  fractions,
  hasNoUnitFraction,
  mixedNumbers,
  SHARING,
  wholes,
} from '../../templates/fractions/index.js';

const quotients = pairs(
  division,
  [fractions([2, 3, 4, 5]), wholes(2, 4)],
  [fractions([5, 6, 7, 8, 9, 10]), wholes(3, 8), hasNoUnitFraction],
  [mixedNumbers([3, 4, 5, 6, 8], 4, 11), wholes(3, 9)],
);

export default {
  title: 'Share a fraction equally',
  standards: ['6.NS.A.1'],
  kinds: {
    shareTheTape: readTheTape(quotients),
    divideByWhole: calculate(quotients),
    shareStory: story(quotients, [SHARING]),
    missingShare: missingNumber(quotients, '×'),
    fixTheShare: fixTheError(quotients),
  },
  weights: { shareStory: 1.3, missingShare: 0.6, fixTheShare: 0.5 },
};
