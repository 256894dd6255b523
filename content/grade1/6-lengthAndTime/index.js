import compareLengths from './compareLengths.js';
import halfHours from './halfHours.js';
import hours from './hours.js';
import measureWithBlocks from './measureWithBlocks.js';

export default {
  key: 'g1-u6',
  grade: 1,
  order: 6,
  chapter: 'Measurement',
  title: 'Length and time',
  buildsOn: null,
  lessons: { compareLengths, measureWithBlocks, hours, halfHours },
};
