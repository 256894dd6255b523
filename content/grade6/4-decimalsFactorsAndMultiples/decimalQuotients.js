import {
  anyOf,
  fixTheError,
  missingNumber,
  missingSide,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import { decimalQuotient, decimals, FITTING_IN, onPaper } from '../../templates/decimals/index.js';

const quotients = pairs(
  decimalQuotient,
  [decimals('3', '9'), decimals('0.3', '1.5')],
  [decimals('1.3', '9.8'), anyOf(decimals('0.4', '0.9'), decimals('1.2', '2.5'))],
  [
    anyOf(decimals('2.04', '8.95'), decimals('10.5', '40.8')),
    anyOf(decimals('0.12', '0.48'), decimals('1.6', '6.4')),
  ],
);

export default {
  title: 'Divide any decimals',
  standards: ['6.NS.B.3'],
  kinds: {
    divideOnPaper: onPaper(quotients),
    fitInStory: story(quotients, [FITTING_IN]),
    missingSide: missingSide(quotients, ['m', 'cm']),
    missingDivisor: missingNumber(quotients, '÷'),
    fixTheQuotient: fixTheError(quotients),
  },
  weights: { missingSide: 0.7, missingDivisor: 0.5, fixTheQuotient: 0.6 },
};
