import compareNumbers from './compareNumbers.js';
import hundredsTensAndOnes from './hundredsTensAndOnes.js';
import moreAndLess from './moreAndLess.js';
import readAndWrite from './readAndWrite.js';
import skipCounting from './skipCounting.js';

export default {
  key: 'g2-u3',
  grade: 2,
  order: 3,
  chapter: 'Numbers and place value',
  title: 'Numbers to 1,000',
  buildsOn: 'g1-u3',
  lessons: { hundredsTensAndOnes, readAndWrite, skipCounting, compareNumbers, moreAndLess },
};
