import boxPlots from './boxPlots.js';
import describingData from './describingData.js';
import histograms from './histograms.js';
import mean from './mean.js';
import medianAndRange from './medianAndRange.js';
import spread from './spread.js';

export default {
  key: 'g6-u8',
  grade: 6,
  order: 8,
  chapter: 'Data',
  title: 'Statistics',
  buildsOn: 'g5-u1',
  lessons: { describingData, mean, medianAndRange, spread, histograms, boxPlots },
};
