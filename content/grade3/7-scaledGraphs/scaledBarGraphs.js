import { barGraph } from '../../templates/data/displays.js';
import {
  allRowsTogether,
  howManyMore,
  missingRowStory,
  moreComeStory,
  twoAgainstOne,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = {
  display: barGraph([
    [2, 10],
    [3, 4, 5],
    [2, 4, 10],
  ]),
  size: 4,
};

export default {
  title: 'Bar graphs with a scale',
  standards: ['3.MD.B.3'],
  kinds: {
    barGap: howManyMore(GRAPHS),
    barTotal: allRowsTogether(GRAPHS),
    barStory: moreComeStory(GRAPHS),
    barTwoSteps: twoAgainstOne(GRAPHS),
    barMissing: missingRowStory(GRAPHS),
  },
};
