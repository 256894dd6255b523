import { range } from '../../kit/index.js';
import { groupPicture } from '../../templates/division/pictures.js';
import { packStory } from '../../templates/division/stories.js';
import { divideFact, quotientMistakes } from '../../templates/division/working.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [range(2, 5), range(2, 4)],
  [range(3, 6), range(4, 7)],
  [range(6, 9), range(4, 9)],
);

function subtractAgain(random, difficulty) {
  const [size, times] = draw(random, difficulty);
  const total = size * times;
  return {
    prompt: `Start at ${total} and jump back by ${size}s. How many jumps in all does it take to reach 0?`,
    figure: difficulty < 3 &&
      total <= 30 && {
        type: 'numberLine',
        min: 0,
        max: total,
        step: 1,
        labels: [0, total - size, total],
        jumps: [{ from: total, to: total - size, label: `−${size}` }],
      },
    answer: times,
    steps: [
      `Count back from ${total}: ${range(total - size, 0, size).join(', ')}.`,
      `That is ${times} jumps, so ${divideFact(total, size)}.`,
    ],
    mistakes: quotientMistakes(size, times),
  };
}

function chooseOperation(random, difficulty) {
  if (difficulty === 3) return null;
  const [size, pieces] = draw(random, difficulty);
  const total = size * pieces;
  const material = random.pick(['ribbon', 'rope', 'yarn', 'tape']);
  return {
    story: true,
    prompt: `${random.person()} cuts ${total} feet of ${material} into pieces ${size} feet long. Which one tells how many pieces there are?`,
    answer: `${total} ÷ ${size}`,
    tiles: [],
    steps: [
      `The whole length, ${total}, is split into groups of ${size}.`,
      `The whole comes first: ${divideFact(total, size)}.`,
    ],
    mistakes: {
      swapsMultiplyAndDivide: `${total} × ${size}`,
      subtractsInsteadOfDividing: `${total} − ${size}`,
      reversesOrderOfWords: `${size} ÷ ${total}`,
    },
  };
}

export default {
  title: 'How many groups?',
  standards: ['3.OA.A.2', '3.OA.A.3'],
  kinds: {
    groupPicture: groupPicture(draw),
    packStory: packStory(draw),
    subtractAgain,
    chooseOperation,
  },
  weights: { chooseOperation: 0.5 },
};
