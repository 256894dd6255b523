import compareNumbers from './compareNumbers.js';
import countTo120 from './countTo120.js';
import readAndWrite from './readAndWrite.js';
import tenMoreTenLess from './tenMoreTenLess.js';
import tensAndOnes from './tensAndOnes.js';

export default {
  key: 'g1-u3',
  grade: 1,
  order: 3,
  chapter: 'Numbers and place value',
  title: 'Numbers to 120',
  buildsOn: null,
  lessons: { countTo120, tensAndOnes, readAndWrite, compareNumbers, tenMoreTenLess },
};
