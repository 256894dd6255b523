import { totalOfOneStack, totalOfTwoShortest } from '../../templates/data/linePlotTotals.js';
import {
  countBeyond,
  greatestMinusLeast,
  lengthsOf,
  marksFromList,
} from '../../templates/data/linePlots.js';

const PLOTS = {
  scenes: [
    lengthsOf('beetle', 0, 0),
    lengthsOf('seed', 0, 0),
    lengthsOf('nail', 1, 2),
    lengthsOf('shell', 1, 1),
  ],
  steps: ['1/4', '1/8', '1/8'],
  ticks: [5, 6, 9],
  sizes: [8, 10, 10],
};

export default {
  title: 'Line plots with fractions',
  standards: ['4.MD.B.4'],
  kinds: {
    greatestMinusLeast: greatestMinusLeast(PLOTS),
    totalOfOneStack: totalOfOneStack(PLOTS),
    countBeyond: countBeyond(PLOTS),
    totalOfTwoShortest: totalOfTwoShortest(PLOTS),
    marksFromList: marksFromList(PLOTS),
  },
  weights: { marksFromList: 0.5 },
};
