import arrays from './arrays.js';
import equalGroups from './equalGroups.js';
import multiplyTens from './multiplyTens.js';
import strategies from './strategies.js';
import timesTables from './timesTables.js';

export default {
  key: 'g3-u1',
  grade: 3,
  order: 1,
  chapter: 'Multiplication and division',
  title: 'Multiplication',
  buildsOn: 'g2-u5',
  lessons: { equalGroups, arrays, timesTables, strategies, multiplyTens },
};
