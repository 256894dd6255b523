import equivalentRatios from './equivalentRatios.js';
import partsAndWholes from './partsAndWholes.js';
import ratioLanguage from './ratioLanguage.js';
import tablesAndGraphs from './tablesAndGraphs.js';

export default {
  key: 'g6-u2',
  grade: 6,
  order: 2,
  chapter: 'Ratios and proportions',
  title: 'Ratios',
  buildsOn: 'g5-u5',
  lessons: { ratioLanguage, equivalentRatios, tablesAndGraphs, partsAndWholes },
};
