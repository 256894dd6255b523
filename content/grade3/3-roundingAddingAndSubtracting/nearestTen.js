import { level } from '../../kit/index.js';
import { roundingKinds } from '../../templates/placeValue/roundingKinds.js';

/** The hardest are halfway, or round up into a new hundred. */
function toRound(random, difficulty) {
  if (difficulty < 3) return random.int(...level(difficulty, [11, 94], [111, 789]));
  const ending = random.chance() ? random.int(95, 99) : 10 * random.int(0, 8) + 5;
  return 100 * random.int(1, 8) + ending;
}

const toTens = roundingKinds(10, toRound);

export default {
  title: 'Round to the nearest ten',
  standards: ['3.NBT.A.1'],
  kinds: {
    tensOnLine: toTens.onLine,
    tensStory: toTens.story,
    roundToTens: toTens.plain,
    tensBackward: toTens.backward,
  },
  weights: { tensBackward: 0.7 },
};
