import { unknownLossStory } from '../../templates/addition/changeStories.js';
import { blankInDifference, differenceOf } from '../../templates/addition/equations.js';
import { throughTenDifference } from '../../templates/addition/factStrategies.js';
import { ACROSS_TEN } from '../../templates/addition/facts.js';
import { bondPart } from '../../templates/addition/pictures.js';

export default {
  title: 'Subtraction facts to 20',
  standards: ['2.OA.B.2', '2.OA.A.1'],
  kinds: {
    fact: differenceOf(ACROSS_TEN),
    missingInFact: blankInDifference(ACROSS_TEN),
    downToTen: throughTenDifference(ACROSS_TEN),
    factStory: unknownLossStory(ACROSS_TEN),
    missingPart: bondPart(ACROSS_TEN),
  },
};
