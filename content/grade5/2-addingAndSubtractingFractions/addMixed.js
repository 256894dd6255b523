import {
  calculate,
  fixTheError,
  missingNumber,
  not,
  pairs,
  readTheTape,
  story,
} from '../../templates/calculations/index.js';
import {
  addition,
  areRelated,
  areUnrelated,
  JOINING,
  mixedNumbers,
  reachesAWhole,
} from '../../templates/fractions/index.js';

const sums = pairs(
  addition,
  [mixedNumbers([2, 3, 4], 1, 2), mixedNumbers([4, 6, 8], 1, 2), areRelated, not(reachesAWhole)],
  [
    mixedNumbers([2, 3, 4, 5], 1, 4),
    mixedNumbers([3, 4, 5, 6], 1, 3),
    areUnrelated,
    not(reachesAWhole),
  ],
  [
    mixedNumbers([3, 4, 6, 8], 2, 6),
    mixedNumbers([2, 3, 4, 5, 10], 1, 4),
    areUnrelated,
    reachesAWhole,
  ],
);

export default {
  title: 'Add mixed numbers',
  standards: ['5.NF.A.1', '5.NF.A.2'],
  kinds: {
    addMixed: calculate(sums),
    wholeTape: readTheTape(sums),
    joinMixedStory: story(sums, [JOINING]),
    missingMixedStart: missingNumber(sums, '−'),
    fixTheMixedSum: fixTheError(sums),
  },
  weights: { missingMixedStart: 0.5, fixTheMixedSum: 0.5 },
};
