import addEqualGroups from './addEqualGroups.js';
import oddAndEven from './oddAndEven.js';
import rowsAndColumns from './rowsAndColumns.js';
import twoEqualGroups from './twoEqualGroups.js';

export default {
  key: 'g2-u5',
  grade: 2,
  order: 5,
  chapter: 'Multiplication and division',
  title: 'Equal groups',
  buildsOn: 'g1-u4',
  lessons: { oddAndEven, twoEqualGroups, addEqualGroups, rowsAndColumns },
};
