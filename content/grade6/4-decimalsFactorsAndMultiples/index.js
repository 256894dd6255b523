import commonFactors from './commonFactors.js';
import commonMultiples from './commonMultiples.js';
import decimalProducts from './decimalProducts.js';
import decimalQuotients from './decimalQuotients.js';
import longDivision from './longDivision.js';
import sumsAndDifferences from './sumsAndDifferences.js';

export default {
  key: 'g6-u4',
  grade: 6,
  order: 4,
  chapter: 'Decimals',
  title: 'Decimals, factors and multiples',
  buildsOn: 'g5-u4',
  lessons: {
    longDivision,
    sumsAndDifferences,
    decimalProducts,
    decimalQuotients,
    commonFactors,
    commonMultiples,
  },
};
