import {
  countAllMarks,
  countBeyond,
  countOneStack,
  lengthsOf,
  marksFromList,
  mostCommonLength,
} from '../../templates/data/linePlots.js';

const PLOTS = {
  scenes: [
    lengthsOf('crayon', 2, 2),
    lengthsOf('bean pod', 3, 5),
    lengthsOf('feather', 2, 6),
    lengthsOf('shell', 1, 2),
  ],
  steps: ['1/2', '1/4', '1/4'],
  ticks: [5, 5, 9],
  sizes: [6, 8, 10],
};

export default {
  title: 'Line plots in parts of an inch',
  standards: ['3.MD.B.4'],
  kinds: {
    countBeyond: countBeyond(PLOTS),
    marksFromList: marksFromList(PLOTS),
    countOneStack: countOneStack(PLOTS),
    mostCommonLength: mostCommonLength(PLOTS),
    countAllMarks: countAllMarks(PLOTS),
  },
};
