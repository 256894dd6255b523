import checkByAdding from './checkByAdding.js';
import oneAndTwoSteps from './oneAndTwoSteps.js';
import subtractionFacts from './subtractionFacts.js';
import tensThenOnes from './tensThenOnes.js';
import tradeATen from './tradeATen.js';

export default {
  key: 'g2-u2',
  grade: 2,
  order: 2,
  chapter: 'Addition and subtraction',
  title: 'Subtracting within 100',
  buildsOn: 'g1-u4',
  lessons: { subtractionFacts, tensThenOnes, tradeATen, checkByAdding, oneAndTwoSteps },
};
