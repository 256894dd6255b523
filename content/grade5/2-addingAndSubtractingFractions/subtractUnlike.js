import {
  calculate,
  fixTheError,
  missingNumber,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import {
  areRelated,
  areUnrelated,
  FINDING_THE_GAP,
  fractions,
  hasNoUnitFraction,
  readThePicture,
  subtraction,
  TAKING_AWAY,
} from '../../templates/fractions/index.js';

const differences = pairs(
  subtraction,
  [fractions([2, 3, 4, 6, 8, 10]), fractions([2, 3, 4, 5, 6, 8]), areRelated],
  [fractions([2, 3, 4, 5, 6]), fractions([2, 3, 4, 5]), areUnrelated],
  [fractions([6, 8, 9, 10, 12]), fractions([4, 5, 6, 8, 9]), areUnrelated, hasNoUnitFraction],
);

export default {
  title: 'Subtract unlike fractions',
  standards: ['5.NF.A.1', '5.NF.A.2'],
  kinds: {
    subtractFractions: calculate(differences),
    compareTheBars: readThePicture(differences),
    differenceStory: story(differences, [TAKING_AWAY, FINDING_THE_GAP]),
    missingAddend: missingNumber(differences, '+'),
    fixTheDifference: fixTheError(differences),
  },
  weights: { missingAddend: 0.6, fixTheDifference: 0.5 },
};
