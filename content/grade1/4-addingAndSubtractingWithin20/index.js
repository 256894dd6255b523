import findTheUnknown from './findTheUnknown.js';
import makeATen from './makeATen.js';
import subtractThroughTen from './subtractThroughTen.js';
import teensAndDoubles from './teensAndDoubles.js';
import threeNumbers from './threeNumbers.js';

export default {
  key: 'g1-u4',
  grade: 1,
  order: 4,
  chapter: 'Addition and subtraction',
  title: 'Adding and subtracting within 20',
  buildsOn: null,
  lessons: { teensAndDoubles, makeATen, subtractThroughTen, threeNumbers, findTheUnknown },
};
