import { anyOf } from '../../templates/calculations/index.js';
import {
  byLevel,
  decimal,
  decimals,
  decimalToFraction,
  fractionToDecimal,
  readTheGrids,
  smallUnitStory,
  wordsToDecimal,
} from '../../templates/decimals/index.js';

const withNoTenths = (most) => (random) => decimal(random.int(0, most) * 100 + random.int(1, 9), 2);

const hundredths = byLevel(
  decimals('0.11', '0.99'),
  anyOf(decimals('1.11', '1.99'), withNoTenths(1)),
  anyOf(decimals('2.11', '9.99'), withNoTenths(9)),
);

export default {
  title: 'Hundredths as decimals',
  standards: ['4.NF.C.6'],
  kinds: {
    hundredthsToDecimal: fractionToDecimal(hundredths),
    readHundredths: readTheGrids(hundredths),
    hundredthsStory: smallUnitStory(hundredths),
    decimalToHundredths: decimalToFraction(hundredths),
    hundredthsInWords: wordsToDecimal(hundredths),
  },
  weights: { decimalToHundredths: 0.6, hundredthsInWords: 0.6 },
};
