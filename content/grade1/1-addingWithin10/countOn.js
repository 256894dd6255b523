import { gainStory } from '../../templates/addition/changeStories.js';
import { sumOf } from '../../templates/addition/equations.js';
import { facts, WITHIN_10 } from '../../templates/addition/facts.js';
import { miscountedSum } from '../../templates/addition/miscounts.js';
import { hopsOn } from '../../templates/addition/pictures.js';

const shortHops = facts(
  { first: [1, 6], second: [1, 3] },
  { first: [3, 8], second: [2, 4], total: [5, 10] },
  { first: [1, 7], second: [3, 6], total: [7, 10] },
);

export default {
  title: 'Count on',
  standards: ['1.OA.C.5', '1.OA.C.6', '1.OA.A.1'],
  kinds: {
    sum: sumOf(WITHIN_10),
    gainStory: gainStory(WITHIN_10),
    hopsOn: hopsOn(shortHops),
    fixTheCount: miscountedSum(shortHops),
  },
  weights: { fixTheCount: 0.4 },
};
