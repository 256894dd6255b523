import {
  countAllMarks,
  countBeyond,
  countOneStack,
  greatestMinusLeast,
  mostCommonLength,
} from '../../templates/data/linePlots.js';
import { PLOTS } from './plots.js';

export default {
  title: 'Read a line plot',
  standards: ['2.MD.D.9'],
  kinds: {
    countOneStack: countOneStack(PLOTS),
    countBeyond: countBeyond(PLOTS),
    countAllMarks: countAllMarks(PLOTS),
    greatestMinusLeast: greatestMinusLeast(PLOTS),
    mostCommonLength: mostCommonLength(PLOTS),
  },
};
