import {
  anyOf,
  calculate,
  fixTheError,
  missingNumber,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import {
  BUYING_TWO,
  carries,
  decimals,
  decimalSum,
  JOINING,
  onPaper,
} from '../../templates/decimals/index.js';

const sums = pairs(
  decimalSum,
  [decimals('0.1', '0.6'), anyOf(decimals('0.05', '0.39'), decimals('0.5', '0.9'))],
  [decimals('1.15', '8.99'), decimals('1.15', '6.99'), carries],
  [decimals('12.5', '48.9'), decimals('3.15', '19.99'), carries],
);

export default {
  title: 'Add decimals',
  standards: ['5.NBT.B.7'],
  kinds: {
    addDecimals: calculate(sums),
    joinStory: story(sums, [JOINING, JOINING, BUYING_TWO]),
    addInColumns: onPaper(sums),
    missingStart: missingNumber(sums, '−'),
    fixTheSum: fixTheError(sums),
  },
  weights: { missingStart: 0.5, fixTheSum: 0.5 },
};
