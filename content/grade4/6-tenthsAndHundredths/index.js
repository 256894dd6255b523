import addTenthsAndHundredths from './addTenthsAndHundredths.js';
import compareDecimals from './compareDecimals.js';
import decimalLines from './decimalLines.js';
import hundredths from './hundredths.js';
import tenths from './tenths.js';

export default {
  key: 'g4-u6',
  grade: 4,
  order: 6,
  chapter: 'Decimals',
  title: 'Tenths and hundredths',
  buildsOn: 'g3-u4',
  lessons: { tenths, hundredths, decimalLines, addTenthsAndHundredths, compareDecimals },
};
