import barGraphs from './barGraphs.js';
import pictureGraphs from './pictureGraphs.js';
import sortAndCount from './sortAndCount.js';
import tallyCharts from './tallyCharts.js';

export default {
  key: 'g1-u7',
  grade: 1,
  order: 7,
  chapter: 'Data',
  title: 'Sorting and graphs',
  buildsOn: null,
  lessons: { sortAndCount, tallyCharts, pictureGraphs, barGraphs },
};
