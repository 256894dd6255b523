import fiveMinutes from './fiveMinutes.js';
import lengthStories from './lengthStories.js';
import money from './money.js';
import numberLines from './numberLines.js';
import rulers from './rulers.js';
import unitsAndEstimates from './unitsAndEstimates.js';

export default {
  key: 'g2-u6',
  grade: 2,
  order: 6,
  chapter: 'Measurement',
  title: 'Length, time and money',
  buildsOn: 'g1-u6',
  lessons: { rulers, unitsAndEstimates, lengthStories, numberLines, fiveMinutes, money },
};
