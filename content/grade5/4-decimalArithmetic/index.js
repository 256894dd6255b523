import addDecimals from './addDecimals.js';
import divideByDecimal from './divideByDecimal.js';
import divideByWhole from './divideByWhole.js';
import multiplyByWhole from './multiplyByWhole.js';
import multiplyDecimals from './multiplyDecimals.js';
import subtractDecimals from './subtractDecimals.js';

export default {
  key: 'g5-u4',
  grade: 5,
  order: 4,
  chapter: 'Decimals',
  title: 'Decimal arithmetic',
  buildsOn: 'g4-u6',
  lessons: {
    addDecimals,
    subtractDecimals,
    multiplyByWhole,
    multiplyDecimals,
    divideByWhole,
    divideByDecimal,
  },
};
