import {
  anyOf,
  calculate,
  fixTheError,
  missingNumber,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import { decimalQuotient, decimals, onPaper, SHARING } from '../../templates/decimals/index.js';

// The quotient has a zero to hold, or the dividend has to be given one more place.
const needsAZero = (quotient, divisor) =>
  quotient.tail < 10 || (quotient.units * divisor.units) % 10 === 0;

const quotients = pairs(
  decimalQuotient,
  [decimals('0.2', '0.9'), decimals('2', '5')],
  [anyOf(decimals('1.2', '7.9'), decimals('0.12', '0.95')), decimals('3', '7')],
  [decimals('1.02', '9.95'), decimals('4', '9'), needsAZero],
);

export default {
  title: 'Divide a decimal by a whole number',
  standards: ['5.NBT.B.7'],
  kinds: {
    divideOnPaper: onPaper(quotients),
    shareStory: story(quotients, [SHARING]),
    divideByWhole: calculate(quotients),
    missingShare: missingNumber(quotients, '×'),
    fixTheShare: fixTheError(quotients),
  },
  weights: { missingShare: 0.5, fixTheShare: 0.5 },
};
