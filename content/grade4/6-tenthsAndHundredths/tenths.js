import {
  byLevel,
  decimals,
  decimalToFraction,
  fractionToDecimal,
  readTheGrids,
  smallUnitStory,
  wordsToDecimal,
} from '../../templates/decimals/index.js';

const tenths = byLevel(decimals('0.1', '0.9'), decimals('1.1', '2.9'), decimals('3.1', '9.9'));

export default {
  title: 'Tenths as decimals',
  standards: ['4.NF.C.6'],
  kinds: {
    readTenths: readTheGrids(tenths),
    tenthsStory: smallUnitStory(tenths),
    tenthsToDecimal: fractionToDecimal(tenths),
    decimalToTenths: decimalToFraction(tenths),
    tenthsInWords: wordsToDecimal(tenths),
  },
  weights: { decimalToTenths: 0.6, tenthsInWords: 0.5 },
};
