import { differenceOf } from '../../templates/addition/equations.js';
import { facts, WITHIN_10 } from '../../templates/addition/facts.js';
import { miscountedDifference } from '../../templates/addition/miscounts.js';
import { hopsBack } from '../../templates/addition/pictures.js';

const shortHops = facts(
  { first: [1, 5], second: [1, 3] },
  { first: [2, 8], second: [2, 4], total: [6, 10] },
  { first: [1, 6], second: [3, 6], total: [7, 10] },
);

export default {
  title: 'Count back',
  standards: ['1.OA.C.5', '1.OA.C.6'],
  kinds: {
    difference: differenceOf(WITHIN_10),
    hopsBack: hopsBack(shortHops),
    fixTheCount: miscountedDifference(shortHops),
  },
  weights: { fixTheCount: 0.5 },
};
