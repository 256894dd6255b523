import { count, level } from '../../kit/index.js';
import { unknownGainStory } from '../../templates/addition/changeStories.js';
import { blankInSum, otherPart } from '../../templates/addition/equations.js';
import { WITHIN_10 } from '../../templates/addition/facts.js';
import { because } from '../../templates/addition/methods.js';
import { bondPart } from '../../templates/addition/pictures.js';

function fillUp(random, difficulty) {
  const goal = level(difficulty, random.int(4, 5), 10, random.int(7, 9));
  const shown = random.int(1, goal - level(difficulty, 1, 1, 3));
  return {
    prompt: `How many more dots to make ${goal}?`,
    figure: { type: 'tenFrames', counts: [shown] },
    ...because(`We have ${count(shown, 'dot')}.`, otherPart(shown, goal)),
  };
}

export default {
  title: 'Parts of a number',
  standards: ['1.OA.D.8', '1.OA.C.6', '1.OA.A.1'],
  kinds: {
    missingAddend: blankInSum(WITHIN_10),
    missingPart: bondPart(WITHIN_10),
    fillUp,
    unknownGainStory: unknownGainStory(WITHIN_10),
  },
};
