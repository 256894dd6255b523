import {
  anyOf,
  calculate,
  fixTheError,
  not,
  pairs,
  readTheTape,
  story,
} from '../../templates/calculations/index.js';
import {
  borrows,
  decimalDifference,
  decimals,
  FINDING_THE_GAP,
  onPaper,
  SPENDING,
} from '../../templates/decimals/index.js';

const differences = pairs(
  decimalDifference,
  [decimals('0.35', '0.99'), anyOf(decimals('0.1', '0.6'), decimals('0.11', '0.55')), not(borrows)],
  [decimals('3.11', '9.85'), anyOf(decimals('1.15', '6.99'), decimals('1.5', '6.9')), borrows],
  [anyOf(decimals('10', '60'), decimals('10.1', '40.9')), decimals('2.15', '19.99')],
);

export default {
  title: 'Subtract decimals',
  standards: ['5.NBT.B.7'],
  kinds: {
    subtractDecimals: calculate(differences),
    missingTapePart: readTheTape(differences),
    differenceStory: story(differences, [FINDING_THE_GAP, FINDING_THE_GAP, SPENDING]),
    subtractInColumns: onPaper(differences),
    fixTheDifference: fixTheError(differences),
  },
  weights: { missingTapePart: 0.6, subtractInColumns: 0.7, fixTheDifference: 0.5 },
};
