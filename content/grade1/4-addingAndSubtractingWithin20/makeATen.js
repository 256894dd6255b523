import { gainStory } from '../../templates/addition/changeStories.js';
import { sumOf } from '../../templates/addition/equations.js';
import { throughTenSum } from '../../templates/addition/factStrategies.js';
import { ACROSS_TEN } from '../../templates/addition/facts.js';
import { picturedSum } from '../../templates/addition/pictures.js';

export default {
  title: 'Make a ten to add',
  standards: ['1.OA.C.6', '1.OA.B.3', '1.OA.A.1'],
  kinds: {
    sum: sumOf(ACROSS_TEN),
    gainStory: gainStory(ACROSS_TEN),
    makeATen: throughTenSum(ACROSS_TEN),
    twoFrames: picturedSum(ACROSS_TEN),
  },
};
