import addMixed from './addMixed.js';
import addUnlike from './addUnlike.js';
import commonDenominators from './commonDenominators.js';
import fractionProblems from './fractionProblems.js';
import subtractMixed from './subtractMixed.js';
import subtractUnlike from './subtractUnlike.js';

export default {
  key: 'g5-u2',
  grade: 5,
  order: 2,
  chapter: 'Fractions',
  title: 'Adding and subtracting fractions',
  buildsOn: 'g4-u4',
  lessons: {
    commonDenominators,
    addUnlike,
    subtractUnlike,
    addMixed,
    subtractMixed,
    fractionProblems,
  },
};
