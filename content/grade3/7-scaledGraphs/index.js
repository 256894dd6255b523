import linePlots from './linePlots.js';
import quarterInches from './quarterInches.js';
import scaledBarGraphs from './scaledBarGraphs.js';
import scaledPictureGraphs from './scaledPictureGraphs.js';

export default {
  key: 'g3-u7',
  grade: 3,
  order: 7,
  chapter: 'Data',
  title: 'Scaled graphs',
  buildsOn: 'g2-u7',
  lessons: { scaledPictureGraphs, scaledBarGraphs, quarterInches, linePlots },
};
