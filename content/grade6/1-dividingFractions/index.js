import divideMixedNumbers from './divideMixedNumbers.js';
import divisionProblems from './divisionProblems.js';
import fractionByFraction from './fractionByFraction.js';
import fractionByWhole from './fractionByWhole.js';
import wholeByFraction from './wholeByFraction.js';

export default {
  key: 'g6-u1',
  grade: 6,
  order: 1,
  chapter: 'Fractions',
  title: 'Dividing fractions',
  buildsOn: 'g5-u5',
  lessons: {
    wholeByFraction,
    fractionByWhole,
    fractionByFraction,
    divideMixedNumbers,
    divisionProblems,
  },
};
