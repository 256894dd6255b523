import convertUnits from './convertUnits.js';
import findTheWhole from './findTheWhole.js';
import percentMeaning from './percentMeaning.js';
import percentOfAmount from './percentOfAmount.js';
import proportions from './proportions.js';
import unitRates from './unitRates.js';

export default {
  key: 'g6-u3',
  grade: 6,
  order: 3,
  chapter: 'Ratios and proportions',
  title: 'Rates, percents and proportions',
  buildsOn: 'g5-u4',
  lessons: { unitRates, proportions, convertUnits, percentMeaning, percentOfAmount, findTheWhole },
};
