import { twoStepStory } from '../../templates/addition/changeStories.js';
import { facts, WITHIN_100 } from '../../templates/addition/facts.js';
import { moreOrFewerStory, partStory } from '../../templates/addition/partStories.js';

const smallSteps = facts(
  { first: [6, 12], second: [2, 6] },
  { first: [21, 45], second: [4, 9] },
  { first: [34, 68], second: [15, 31], carries: 1 },
);

export default {
  title: 'One-step and two-step stories',
  standards: ['2.OA.A.1'],
  kinds: {
    twoStepStory: twoStepStory(smallSteps),
    moreOrFewerStory: moreOrFewerStory(WITHIN_100),
    partStory: partStory(WITHIN_100),
  },
};
