import { subtractByAdding } from '../../templates/addition/equations.js';
import { WITHIN_10 } from '../../templates/addition/facts.js';
import { partStory } from '../../templates/addition/partStories.js';
import { bondPart } from '../../templates/addition/pictures.js';

export default {
  title: 'Use adding to subtract',
  standards: ['1.OA.B.4', '1.OA.C.6', '1.OA.A.1'],
  kinds: {
    relatedFact: subtractByAdding(WITHIN_10),
    partStory: partStory(WITHIN_10),
    missingPart: bondPart(WITHIN_10),
  },
};
