import divideInParts from './divideInParts.js';
import factorsAndPrimes from './factorsAndPrimes.js';
import longDivision from './longDivision.js';
import multiplesAndPatterns from './multiplesAndPatterns.js';
import multistepStories from './multistepStories.js';
import remainders from './remainders.js';

export default {
  key: 'g4-u3',
  grade: 4,
  order: 3,
  chapter: 'Multiplication and division',
  title: 'Division, factors and multiples',
  buildsOn: 'g3-u2',
  lessons: {
    remainders,
    divideInParts,
    longDivision,
    multistepStories,
    factorsAndPrimes,
    multiplesAndPatterns,
  },
};
