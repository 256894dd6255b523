import divideUnitFractions from './divideUnitFractions.js';
import fractionOfFraction from './fractionOfFraction.js';
import fractionOfWhole from './fractionOfWhole.js';
import fractionsAsDivision from './fractionsAsDivision.js';
import multiplyMixed from './multiplyMixed.js';
import resizing from './resizing.js';

export default {
  key: 'g5-u5',
  grade: 5,
  order: 5,
  chapter: 'Fractions',
  title: 'Multiplying and dividing fractions',
  buildsOn: 'g4-u5',
  lessons: {
    fractionsAsDivision,
    fractionOfWhole,
    fractionOfFraction,
    multiplyMixed,
    resizing,
    divideUnitFractions,
  },
};
