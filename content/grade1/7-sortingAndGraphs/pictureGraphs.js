import { pictureGraph } from '../../templates/data/displays.js';
import {
  allRowsTogether,
  howManyMore,
  moreComeStory,
  mostOrFewest,
  readOneRow,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = {
  display: pictureGraph(
    [[1], [1], [1]],
    [
      [1, 4],
      [2, 7],
      [4, 10],
    ],
  ),
  size: 3,
  most: 20,
};

export default {
  title: 'Picture graphs',
  standards: ['1.MD.C.4'],
  kinds: {
    pictureGap: howManyMore(GRAPHS),
    pictureTotal: allRowsTogether(GRAPHS),
    pictureRow: readOneRow(GRAPHS),
    pictureStory: moreComeStory(GRAPHS),
    pictureWinner: mostOrFewest(GRAPHS),
  },
  weights: { pictureWinner: 0.6 },
};
