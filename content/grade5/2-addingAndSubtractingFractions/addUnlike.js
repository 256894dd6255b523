import {
  calculate,
  fixTheError,
  missingNumber,
  not,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import {
  addition,
  areRelated,
  areUnrelated,
  fractions,
  JOINING,
  reachesAWhole,
  readThePicture,
} from '../../templates/fractions/index.js';

const sums = pairs(
  addition,
  [fractions([2, 3, 4, 5, 6, 8]), fractions([2, 3, 4, 6, 8, 10]), areRelated, not(reachesAWhole)],
  [fractions([2, 3, 4, 5, 6]), fractions([3, 4, 5, 8]), areUnrelated, not(reachesAWhole)],
  [fractions([4, 5, 6, 8, 9]), fractions([3, 6, 8, 10, 12]), areUnrelated, reachesAWhole],
);

export default {
  title: 'Add unlike fractions',
  standards: ['5.NF.A.1', '5.NF.A.2'],
  kinds: {
    addFractions: calculate(sums),
    joinStory: story(sums, [JOINING]),
    addTheBars: readThePicture(sums),
    missingStart: missingNumber(sums, '−'),
    fixTheSum: fixTheError(sums),
  },
  weights: { missingStart: 0.5, fixTheSum: 0.5 },
};
