import { level } from '../../kit/index.js';
import { roundingKinds } from '../../templates/placeValue/roundingKinds.js';

/** The hardest are at or close to halfway. */
const toRound = (random, difficulty) =>
  100 * random.int(1, level(difficulty, 4, 8, 9)) +
  level(difficulty, 10 * random.pick([1, 2, 3, 7, 8, 9]), random.int(5, 95), random.int(45, 53));

const toHundreds = roundingKinds(100, toRound);

export default {
  title: 'Round to the nearest hundred',
  standards: ['3.NBT.A.1'],
  kinds: {
    roundToHundreds: toHundreds.plain,
    hundredsOnLine: toHundreds.onLine,
    hundredsStory: toHundreds.story,
    hundredsBackward: toHundreds.backward,
  },
  weights: { hundredsBackward: 0.7 },
};
