import {
  anyOf,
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
  anyFractions,
  FINDING_THE_GAP,
  JOINING,
  needsATrade,
  reachesAWhole,
  subtraction,
  TAKING_AWAY,
} from '../../templates/fractions/index.js';
import { sharingABottom } from './likeFractions.js';

const topsDiffer = (first, second) => first.top !== second.top;

const mixedPairs = (work, regroups) =>
  sharingABottom((bottoms) =>
    pairs(
      work,
      [anyFractions(bottoms, 1, 3), anyFractions(bottoms, 1, 1), not(regroups), topsDiffer],
      [anyFractions(bottoms, 3, 7), anyFractions(bottoms, 1, 4), not(regroups), topsDiffer],
      [anyFractions(bottoms, 3, 8), anyFractions(bottoms, 1, 4), regroups],
    ),
  );

const differences = mixedPairs(subtraction, needsATrade);
const either = anyOf(mixedPairs(addition, reachesAWhole), differences);

export default {
  title: 'Add and subtract mixed numbers',
  standards: ['4.NF.B.3'],
  kinds: {
    calculateMixed: calculate(either),
    mixedStory: story(either, [JOINING, TAKING_AWAY, FINDING_THE_GAP]),
    mixedTape: readTheTape(either),
    missingAmountTaken: missingNumber(differences, '−'),
    fixTheRegrouping: fixTheError(either),
  },
  weights: { missingAmountTaken: 0.5, fixTheRegrouping: 0.5 },
};
