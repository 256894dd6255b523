import buildShapes from './buildShapes.js';
import halvesAndFourths from './halvesAndFourths.js';
import nameShapes from './nameShapes.js';
import sidesAndCorners from './sidesAndCorners.js';

export default {
  key: 'g1-u8',
  grade: 1,
  order: 8,
  chapter: 'Geometry',
  title: 'Shapes, halves and quarters',
  buildsOn: null,
  lessons: { sidesAndCorners, nameShapes, buildShapes, halvesAndFourths },
};
