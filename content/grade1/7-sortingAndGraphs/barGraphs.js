import { barGraph } from '../../templates/data/displays.js';
import {
  allRowsTogether,
  howManyMore,
  missingRowStory,
  moreComeStory,
  twoRowsTogether,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = {
  display: barGraph(
    [[1], [1], [1]],
    [
      [1, 4],
      [1, 6],
      [4, 9],
    ],
  ),
  size: 3,
  most: 20,
};

export default {
  title: 'Compare with bars',
  standards: ['1.MD.C.4'],
  kinds: {
    barGap: howManyMore(GRAPHS),
    barPair: twoRowsTogether(GRAPHS),
    barStory: moreComeStory(GRAPHS),
    barMissing: missingRowStory(GRAPHS),
    barTotal: allRowsTogether(GRAPHS),
  },
};
