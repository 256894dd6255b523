import {
  anyOf,
  calculate,
  countTheJumps,
  fixTheError,
  missingNumber,
  pairs,
  story,
} from '../../templates/calculations/index.js';
import { decimalQuotient, decimals, FITTING_IN } from '../../templates/decimals/index.js';

const inNickels = (_, divisor) => divisor.places === 1 || divisor.units % 5 === 0;

const quotients = pairs(
  decimalQuotient,
  [decimals('3', '8'), decimals('0.2', '0.5')],
  [decimals('6', '24'), decimals('0.3', '1.2')],
  [decimals('12', '48'), anyOf(decimals('0.05', '0.75'), decimals('1.3', '2.8')), inNickels],
);

export default {
  title: 'Divide by a decimal',
  standards: ['5.NBT.B.7'],
  kinds: {
    divideByDecimal: calculate(quotients),
    fitInStory: story(quotients, [FITTING_IN]),
    countTheJumps: countTheJumps(quotients),
    missingGroups: missingNumber(quotients, '×'),
    fixTheQuotient: fixTheError(quotients),
  },
  weights: { missingGroups: 0.5, fixTheQuotient: 0.5 },
};
