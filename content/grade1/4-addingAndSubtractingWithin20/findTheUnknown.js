import {
  balancedSums,
  blankInDifference,
  blankInSum,
  judgeDifference,
} from '../../templates/addition/equations.js';
import { ACROSS_TEN } from '../../templates/addition/facts.js';
import { gapStory } from '../../templates/addition/partStories.js';

export default {
  title: 'Find the missing number',
  standards: ['1.OA.D.8', '1.OA.D.7', '1.OA.A.1'],
  kinds: {
    missingAddend: blankInSum(ACROSS_TEN),
    gapStory: gapStory(ACROSS_TEN),
    missingInSubtraction: blankInDifference(ACROSS_TEN),
    balance: balancedSums(ACROSS_TEN),
    trueOrFalse: judgeDifference(ACROSS_TEN),
  },
};
