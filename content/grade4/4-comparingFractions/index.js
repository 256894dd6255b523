import benchmarks from './benchmarks.js';
import commonDenominators from './commonDenominators.js';
import equivalentFractions from './equivalentFractions.js';
import lowestTerms from './lowestTerms.js';
import orderFractions from './orderFractions.js';

export default {
  key: 'g4-u4',
  grade: 4,
  order: 4,
  chapter: 'Fractions',
  title: 'Comparing fractions',
  buildsOn: 'g3-u4',
  lessons: { equivalentFractions, lowestTerms, benchmarks, commonDenominators, orderFractions },
};
