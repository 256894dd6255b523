import divideByTens from './divideByTens.js';
import largerProducts from './largerProducts.js';
import multiplyByTwoDigits from './multiplyByTwoDigits.js';
import remainders from './remainders.js';
import twoDigitDivisors from './twoDigitDivisors.js';

export default {
  key: 'g5-u1',
  grade: 5,
  order: 1,
  chapter: 'Multiplication and division',
  title: 'Long multiplication and division',
  buildsOn: 'g4-u2',
  lessons: { multiplyByTwoDigits, largerProducts, divideByTens, twoDigitDivisors, remainders },
};
