import compareFractions from './compareFractions.js';
import equalFractions from './equalFractions.js';
import equalParts from './equalParts.js';
import namingFractions from './namingFractions.js';
import numberLines from './numberLines.js';
import wholesAsFractions from './wholesAsFractions.js';

export default {
  key: 'g3-u4',
  grade: 3,
  order: 4,
  chapter: 'Fractions',
  title: 'Fractions as numbers',
  buildsOn: 'g2-u8',
  lessons: {
    equalParts,
    namingFractions,
    numberLines,
    equalFractions,
    wholesAsFractions,
    compareFractions,
  },
};
