import {
  anyOf,
  calculate,
  carryOn,
  missingNumber,
  pairs,
  readTheTape,
  twoStepStory,
} from '../../templates/calculations/index.js';
import {
  borrows,
  carries,
  decimalDifference,
  decimals,
  decimalSum,
  onPaper,
  shortest,
} from '../../templates/decimals/index.js';

const sums = pairs(
  decimalSum,
  [decimals('2.1', '6.9'), decimals('1.15', '4.99')],
  [decimals('12.15', '38.99'), decimals('3.105', '9.999'), carries],
  [decimals('45.5', '98.9'), decimals('16.505', '59.999'), carries],
);

const differences = pairs(
  decimalDifference,
  [decimals('5.15', '9.99'), decimals('1.1', '4.9')],
  [decimals('12.105', '29.999'), decimals('3.15', '9.99'), borrows],
  [anyOf(decimals('30', '80'), decimals('30.1', '80.9')), decimals('8.105', '28.999')],
);

const either = anyOf(sums, differences);
const enoughFor = (random, { result }) => shortest((result.whole + 2) * 10 + random.int(1, 90), 1);

const whatIsLeftStory = twoStepStory([
  {
    work: carryOn(sums, enoughFor, (used, start) => decimalDifference(start, used)),
    reasons: ['Add what is used', 'Take that from the start'],
    scenes: [
      ['meter', 'A reel holds {C} of cable. Workers cut off {A}, and then {B}. How much is left?'],
      [
        'kilogram',
        'A bakery has {C} of flour. It uses {A} for bread and {B} for rolls. How much is left?',
      ],
    ],
  },
]);

export default {
  title: 'Add and subtract any decimals',
  standards: ['6.NS.B.3'],
  kinds: {
    addOrSubtract: calculate(either),
    whatIsLeftStory,
    inColumns: onPaper(either),
    decimalTape: readTheTape(either),
    missingAmountTaken: missingNumber(differences, '−'),
  },
  weights: { decimalTape: 0.7, missingAmountTaken: 0.6 },
};
