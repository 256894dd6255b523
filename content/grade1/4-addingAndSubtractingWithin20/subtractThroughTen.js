import { lossStory } from '../../templates/addition/changeStories.js';
import { differenceOf, subtractByAdding } from '../../templates/addition/equations.js';
import { throughTenDifference } from '../../templates/addition/factStrategies.js';
import { ACROSS_TEN } from '../../templates/addition/facts.js';

export default {
  title: 'Subtract through ten',
  standards: ['1.OA.C.6', '1.OA.B.4', '1.OA.A.1'],
  kinds: {
    difference: differenceOf(ACROSS_TEN),
    lossStory: lossStory(ACROSS_TEN),
    downToTen: throughTenDifference(ACROSS_TEN),
    relatedFact: subtractByAdding(ACROSS_TEN),
  },
};
