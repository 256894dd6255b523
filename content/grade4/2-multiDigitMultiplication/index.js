import areaModels from './areaModels.js';
import columns from './columns.js';
import roundNumbers from './roundNumbers.js';
import timesAsMany from './timesAsMany.js';
import twoDigitFactors from './twoDigitFactors.js';

export default {
  key: 'g4-u2',
  grade: 4,
  order: 2,
  chapter: 'Multiplication and division',
  title: 'Multi-digit multiplication',
  buildsOn: 'g3-u1',
  lessons: { timesAsMany, roundNumbers, areaModels, columns, twoDigitFactors },
};
