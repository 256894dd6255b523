import barGraphs from './barGraphs.js';
import makeLinePlots from './makeLinePlots.js';
import pictureGraphs from './pictureGraphs.js';
import readLinePlots from './readLinePlots.js';

export default {
  key: 'g2-u7',
  grade: 2,
  order: 7,
  chapter: 'Data',
  title: 'Graphs and line plots',
  buildsOn: 'g1-u7',
  lessons: { pictureGraphs, barGraphs, readLinePlots, makeLinePlots },
};
