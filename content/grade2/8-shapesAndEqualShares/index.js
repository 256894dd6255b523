import facesEdgesAndCorners from './facesEdgesAndCorners.js';
import findPolygons from './findPolygons.js';
import halvesThirdsAndFourths from './halvesThirdsAndFourths.js';
import rowsAndColumns from './rowsAndColumns.js';
import sidesAndAngles from './sidesAndAngles.js';

export default {
  key: 'g2-u8',
  grade: 2,
  order: 8,
  chapter: 'Geometry',
  title: 'Shapes and equal shares',
  buildsOn: 'g1-u8',
  lessons: {
    sidesAndAngles,
    findPolygons,
    facesEdgesAndCorners,
    rowsAndColumns,
    halvesThirdsAndFourths,
  },
};
