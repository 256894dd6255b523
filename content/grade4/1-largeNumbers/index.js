import adding from './adding.js';
import comparing from './comparing.js';
import placeValue from './placeValue.js';
import readAndWrite from './readAndWrite.js';
import rounding from './rounding.js';
import subtracting from './subtracting.js';

export default {
  key: 'g4-u1',
  grade: 4,
  order: 1,
  chapter: 'Numbers and place value',
  title: 'Large numbers',
  buildsOn: 'g3-u3',
  lessons: { placeValue, readAndWrite, comparing, rounding, adding, subtracting },
};
