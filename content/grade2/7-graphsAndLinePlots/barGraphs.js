import { barGraph } from '../../templates/data/displays.js';
import {
  allRowsTogether,
  howManyMore,
  missingRowStory,
  moreComeStory,
  twoAgainstOne,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = {
  display: barGraph(
    [[1], [1], [1]],
    [
      [1, 5],
      [2, 8],
      [4, 9],
    ],
  ),
  size: 4,
};

export default {
  title: 'Bar graphs',
  standards: ['2.MD.D.10'],
  kinds: {
    barGap: howManyMore(GRAPHS),
    barTotal: allRowsTogether(GRAPHS),
    barStory: moreComeStory(GRAPHS),
    barTwoSteps: twoAgainstOne(GRAPHS),
    barMissing: missingRowStory(GRAPHS),
  },
};
