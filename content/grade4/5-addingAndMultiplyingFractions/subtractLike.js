import {
  anyOf,
  calculate,
  missingNumber,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import {
  anyFractions,
  FINDING_THE_GAP,
  hasNoUnitFraction,
  mixedNumbers,
  needsATrade,
  readThePicture,
  subtraction,
  TAKING_AWAY,
  wholes,
} from '../../templates/fractions/index.js';
import { sharingABottom } from './likeFractions.js';

const differences = sharingABottom((bottoms) => {
  const part = anyFractions(bottoms);
  const pastOne = anyOf(wholes(1, 2), mixedNumbers(bottoms, 1, 1));
  return pairs(
    subtraction,
    [part, part],
    [part, part, hasNoUnitFraction],
    [pastOne, part, needsATrade],
  );
});

export default {
  title: 'Subtract like fractions',
  standards: ['4.NF.B.3'],
  kinds: {
    subtractFractions: calculate(differences),
    crossOutParts: readThePicture(differences),
    differenceStory: story(differences, [TAKING_AWAY, FINDING_THE_GAP]),
    missingAddend: missingNumber(differences, '+'),
  },
  weights: { missingAddend: 0.7 },
};
