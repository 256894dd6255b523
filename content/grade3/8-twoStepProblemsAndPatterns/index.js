import divideInTwoSteps from './divideInTwoSteps.js';
import lettersAndEstimates from './lettersAndEstimates.js';
import multiplyFirst from './multiplyFirst.js';
import numberPatterns from './numberPatterns.js';
import tablePatterns from './tablePatterns.js';

export default {
  key: 'g3-u8',
  grade: 3,
  order: 8,
  chapter: 'Patterns and equations',
  title: 'Two-step problems and patterns',
  buildsOn: 'g2-u2',
  lessons: { multiplyFirst, divideInTwoSteps, lettersAndEstimates, numberPatterns, tablePatterns },
};
