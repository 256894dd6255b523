import cutShapesApart from './cutShapesApart.js';
import nets from './nets.js';
import polygonsOnThePlane from './polygonsOnThePlane.js';
import surfaceArea from './surfaceArea.js';
import trianglesAndParallelograms from './trianglesAndParallelograms.js';
import volumeWithFractions from './volumeWithFractions.js';

export default {
  key: 'g6-u7',
  grade: 6,
  order: 7,
  chapter: 'Geometry',
  title: 'Area, surface area and volume',
  buildsOn: 'g5-u6',
  lessons: {
    trianglesAndParallelograms,
    cutShapesApart,
    polygonsOnThePlane,
    volumeWithFractions,
    nets,
    surfaceArea,
  },
};
