import areaAndPerimeter from './areaAndPerimeter.js';
import customaryUnits from './customaryUnits.js';
import fractionLinePlots from './fractionLinePlots.js';
import measurementStories from './measurementStories.js';
import metricUnits from './metricUnits.js';

export default {
  key: 'g4-u7',
  grade: 4,
  order: 7,
  chapter: 'Measurement',
  title: 'Units, area and line plots',
  buildsOn: 'g3-u5',
  lessons: { metricUnits, customaryUnits, measurementStories, areaAndPerimeter, fractionLinePlots },
};
