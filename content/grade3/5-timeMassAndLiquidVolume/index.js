import elapsedTime from './elapsedTime.js';
import liquidVolume from './liquidVolume.js';
import mass from './mass.js';
import timeToTheMinute from './timeToTheMinute.js';

export default {
  key: 'g3-u5',
  grade: 3,
  order: 5,
  chapter: 'Measurement',
  title: 'Time, mass and liquid volume',
  buildsOn: 'g2-u6',
  lessons: { timeToTheMinute, elapsedTime, mass, liquidVolume },
};
