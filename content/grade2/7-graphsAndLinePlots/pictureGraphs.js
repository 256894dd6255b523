import { pictureGraph } from '../../templates/data/displays.js';
import {
  allRowsTogether,
  howManyMore,
  missingRowStory,
  moreComeStory,
  twoRowsTogether,
} from '../../templates/data/graphQuestions.js';

const GRAPHS = {
  display: pictureGraph(
    [[1], [1], [1]],
    [
      [1, 5],
      [2, 8],
      [4, 10],
    ],
  ),
  size: 4,
};

export default {
  title: 'Picture graphs',
  standards: ['2.MD.D.10'],
  kinds: {
    pictureGap: howManyMore(GRAPHS),
    pictureTotal: allRowsTogether(GRAPHS),
    pictureStory: moreComeStory(GRAPHS),
    picturePair: twoRowsTogether(GRAPHS),
    pictureMissing: missingRowStory(GRAPHS),
  },
};
