import { plural, range } from '../../kit/index.js';
import { roundUpStory } from '../../templates/division/remainders.js';
import { spendStory } from '../../templates/division/stories.js';
import { howToFindRemainder } from '../../templates/division/working.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';
import { timesFact } from '../../templates/multiplication/working.js';
import { tapePart } from '../../templates/patterns/twoStepTapes.js';

const draw = pairsFrom(
  [range(3, 5), range(5, 12)],
  [range(4, 8), unround(12, 24)],
  [range(6, 9), unround(21, 48)],
);

function repackStory(random, difficulty) {
  const [baskets, size] = draw(random, difficulty);
  const [bagSize] = draw(random, difficulty);
  const total = baskets * size;
  const [bags, left] = [Math.floor(total / bagSize), total % bagSize];
  if (!left) return null;
  const fruit = plural(random.thing('fruit'));
  return {
    story: true,
    prompt: `A farmer fills ${baskets} baskets with ${size} ${fruit} each, then repacks the ${fruit} in bags of ${bagSize}. How many full bags are there?`,
    answer: bags,
    steps: [
      `Count the ${fruit}: ${timesFact(baskets, size)}.`,
      howToFindRemainder(bagSize, bags, left),
      `Only full bags count, so there are ${bags}.`,
    ],
    mistakes: {
      stopsAfterOneStep: total,
      misreadsRemainder: bags + 1,
      swapsQuotientAndRemainder: left,
    },
  };
}

export default {
  title: 'Problems with several steps',
  standards: ['4.OA.A.3'],
  kinds: {
    roundUpStory: roundUpStory(draw),
    tapePart: tapePart(draw),
    repackStory,
    spendStory: spendStory(draw),
  },
};
