import boxVolume from './boxVolume.js';
import customaryUnits from './customaryUnits.js';
import linePlots from './linePlots.js';
import metricUnits from './metricUnits.js';
import unitCubes from './unitCubes.js';

export default {
  key: 'g5-u6',
  grade: 5,
  order: 6,
  chapter: 'Measurement',
  title: 'Volume and converting units',
  buildsOn: 'g4-u7',
  lessons: { metricUnits, customaryUnits, linePlots, unitCubes, boxVolume },
};
