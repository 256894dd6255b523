import absoluteValue from './absoluteValue.js';
import belowZero from './belowZero.js';
import fourQuadrants from './fourQuadrants.js';
import numberLine from './numberLine.js';
import ordering from './ordering.js';
import planeDistances from './planeDistances.js';

export default {
  key: 'g6-u5',
  grade: 6,
  order: 5,
  chapter: 'Numbers and place value',
  title: 'Negative numbers',
  buildsOn: 'g5-u8',
  lessons: { belowZero, numberLine, ordering, absoluteValue, fourQuadrants, planeDistances },
};
