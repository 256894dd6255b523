import { unknownLossStory } from '../../templates/addition/changeStories.js';
import { blankInDifference, judgeDifference } from '../../templates/addition/equations.js';
import { WITHIN_10 } from '../../templates/addition/facts.js';
import { minus } from '../../templates/addition/methods.js';

function takeAllOrNone(random, difficulty) {
  const total = random.int(2, 10);
  const taken = random.pick([0, total]);
  const isTurned = difficulty === 3;
  return {
    prompt: isTurned ? `${total} − ? = ${total - taken}` : `${total} − ${taken} = ?`,
    figure: difficulty === 1 && { type: 'tenFrames', counts: [total], crossed: taken },
    answer: isTurned ? taken : total - taken,
    steps: [
      taken
        ? `Take away all ${total}, and none are left.`
        : `Take none away, and all ${total} stay.`,
      minus(total, taken),
    ],
    mistakes: { givesKnownPart: [total, 0] },
  };
}

export default {
  title: 'Missing numbers',
  standards: ['1.OA.D.8', '1.OA.D.7', '1.OA.A.1'],
  kinds: {
    missingNumber: blankInDifference(WITHIN_10),
    unknownLossStory: unknownLossStory(WITHIN_10),
    trueOrFalse: judgeDifference(WITHIN_10),
    takeAllOrNone,
  },
  weights: { takeAllOrNone: 0.5 },
};
