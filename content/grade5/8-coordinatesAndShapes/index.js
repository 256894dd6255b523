import mapsAndDistances from './mapsAndDistances.js';
import orderedPairs from './orderedPairs.js';
import pointsTellAStory from './pointsTellAStory.js';
import shapeFamilies from './shapeFamilies.js';
import shapeProperties from './shapeProperties.js';

export default {
  key: 'g5-u8',
  grade: 5,
  order: 8,
  chapter: 'Geometry',
  title: 'Coordinates and shapes',
  buildsOn: 'g4-u8',
  lessons: { orderedPairs, mapsAndDistances, pointsTellAStory, shapeProperties, shapeFamilies },
};
