import addAreas from './addAreas.js';
import areaOfRectangles from './areaOfRectangles.js';
import countSquareUnits from './countSquareUnits.js';
import missingSides from './missingSides.js';
import perimeter from './perimeter.js';
import quadrilaterals from './quadrilaterals.js';

export default {
  key: 'g3-u6',
  grade: 3,
  order: 6,
  chapter: 'Geometry',
  title: 'Shapes, area and perimeter',
  buildsOn: 'g2-u8',
  lessons: {
    quadrilaterals,
    countSquareUnits,
    areaOfRectangles,
    addAreas,
    perimeter,
    missingSides,
  },
};
