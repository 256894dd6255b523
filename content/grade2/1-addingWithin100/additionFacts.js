import { unknownGainStory } from '../../templates/addition/changeStories.js';
import { balancedSums, blankInSum, sumOf } from '../../templates/addition/equations.js';
import { ACROSS_TEN } from '../../templates/addition/facts.js';
import { nearDouble } from '../../templates/addition/factStrategies.js';

export default {
  title: 'Addition facts to 20',
  standards: ['2.OA.B.2', '2.OA.A.1'],
  kinds: {
    missingAddendFact: blankInSum(ACROSS_TEN),
    balance: balancedSums(ACROSS_TEN),
    fact: sumOf(ACROSS_TEN),
    unknownGainStory: unknownGainStory(ACROSS_TEN),
    nearDouble,
  },
  weights: { nearDouble: 0.5 },
};
