import { tallyChart } from '../../templates/data/displays.js';
import {
  howManyMore,
  moreComeStory,
  mostOrFewest,
  readOneRow,
  twoRowsTogether,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = { display: tallyChart, size: 3, most: 20 };

export default {
  title: 'Tally charts',
  standards: ['1.MD.C.4'],
  kinds: {
    tallyRow: readOneRow(GRAPHS),
    tallyPair: twoRowsTogether(GRAPHS),
    tallyStory: moreComeStory(GRAPHS),
    tallyGap: howManyMore(GRAPHS),
    tallyWinner: mostOrFewest(GRAPHS),
  },
  weights: { tallyWinner: 0.6 },
};
