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
  areRelated,
  areUnrelated,
  FINDING_THE_GAP,
  mixedNumbers,
  needsATrade,
  subtraction,
  TAKING_AWAY,
} from '../../templates/fractions/index.js';

const differences = pairs(
  subtraction,
  [mixedNumbers([4, 6, 8], 2, 3), mixedNumbers([2, 3, 4], 1, 2), areRelated, not(needsATrade)],
  [
    mixedNumbers([2, 3, 4, 5, 6], 3, 7),
    mixedNumbers([2, 3, 4, 5], 1, 3),
    areUnrelated,
    not(needsATrade),
  ],
  [
    mixedNumbers([2, 3, 4, 6, 8], 4, 9),
    mixedNumbers([3, 4, 5, 6], 1, 4),
    areUnrelated,
    needsATrade,
  ],
);

export default {
  title: 'Subtract mixed numbers',
  standards: ['5.NF.A.1', '5.NF.A.2'],
  kinds: {
    subtractMixed: calculate(differences),
    mixedDifferenceStory: story(differences, [TAKING_AWAY, FINDING_THE_GAP]),
    missingTapePart: readTheTape(differences),
    missingAmountTaken: missingNumber(differences, '−'),
    fixTheMixedDifference: fixTheError(differences),
  },
  weights: { missingAmountTaken: 0.5, fixTheMixedDifference: 0.5 },
};
