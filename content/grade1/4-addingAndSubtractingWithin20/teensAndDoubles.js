import { level, range } from '../../kit/index.js';
import { sumOf } from '../../templates/addition/equations.js';
import { facts } from '../../templates/addition/facts.js';
import { nearDouble } from '../../templates/addition/factStrategies.js';
import { plus } from '../../templates/addition/methods.js';
import { picturedDifference } from '../../templates/addition/pictures.js';

const onATeen = facts(
  { first: [10, 12], second: [2, 5] },
  { first: [11, 15], second: [2, 5], total: [14, 19] },
  { first: [3, 8], second: [11, 16], total: [17, 20] },
);

function double(random, difficulty) {
  const half = random.int(level(difficulty, 3, 5, 6), 9);
  const isTurned = difficulty === 3;
  return {
    prompt: isTurned
      ? `What number plus itself makes ${half * 2}?`
      : `Double it.\n${half} + ${half} = ?`,
    figure: difficulty === 1 && { type: 'tenFrames', counts: [half, half], apart: true },
    answer: isTurned ? half : half * 2,
    steps: [
      half > 5
        ? `Each ${half} is 5 and ${half - 5}. We know ${plus(5, 5)} and ${plus(half - 5, half - 5)}.`
        : `Count ${half} pairs by twos: ${range(2, half * 2, 2).join(', ')}.`,
      plus(half, half),
    ],
    mistakes: isTurned ? { givesKnownPart: half * 2 } : { countsStartingNumber: half * 2 - 1 },
  };
}

export default {
  title: 'Teen numbers and doubles',
  standards: ['1.OA.C.6'],
  kinds: {
    nearDouble,
    teenSum: sumOf(onATeen),
    teenDifference: picturedDifference(onATeen),
    double,
  },
  weights: { double: 0.6 },
};
