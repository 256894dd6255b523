import { level, plural } from '../../kit/index.js';
import { pickIcon } from '../../templates/multiplication/scenes.js';
import { countBy, minusFact, sumFact } from '../../templates/multiplication/working.js';

const drawHalf = (random, difficulty) => random.int(...level(difficulty, [2, 5], [5, 8], [6, 10]));

const halving = (half) => ({
  answer: half,
  steps: [
    `${2 * half} is even, so it splits into two equal parts.`,
    `Think of the double: ${sumFact(half, half)}.`,
  ],
  mistakes: {
    subtractsInsteadOfDividing: 2 * half - 2,
    swapsMultiplyAndDivide: 4 * half,
    offByOneGroup: [half - 1, half + 1],
  },
});

function splitPicture(random, difficulty) {
  const half = drawHalf(random, difficulty);
  const icon = pickIcon(random);
  return {
    prompt: `Put the ${plural(icon)} into 2 equal groups. How many are in each group?`,
    figure: { type: 'counters', groups: [{ count: 2 * half, icon }], paired: difficulty === 1 },
    ...halving(half),
  };
}

function fairShareStory(random, difficulty) {
  const half = drawHalf(random, difficulty);
  const eaten = difficulty === 3 ? random.int(2, 5) : 0;
  const total = 2 * half + eaten;
  const { steps, mistakes } = halving(half);
  const sharing = eaten ? `They give ${eaten} away and share the rest` : 'They share them';
  return {
    story: true,
    prompt: `${random.people(2).join(' and ')} have ${total} ${plural(random.thing('baked'))}. ${sharing} equally. How many does each get?`,
    answer: half,
    steps: [eaten && `First take ${eaten} away: ${minusFact(total, eaten)}.`, ...steps],
    mistakes: { stopsAfterOneStep: eaten > 0 && 2 * half, ...mistakes },
  };
}

function equalAddends(random, difficulty) {
  const half = drawHalf(random, difficulty);
  const extra = difficulty === 3 ? 1 : 0;
  const total = 2 * half + extra;
  const { steps, mistakes } = halving(half);
  return {
    prompt: `Both missing numbers are the same.\n${total} = ? + ?${extra ? ' + 1' : ''}`,
    figure: difficulty === 1 && { type: 'tenFrames', counts: [total] },
    answer: half,
    steps: [extra && `Take off the extra one: ${minusFact(total, 1)}.`, ...steps],
    mistakes: { stopsAfterOneStep: extra > 0 && total - 1, ...mistakes },
  };
}

function pairsStory(random, difficulty) {
  const pairs = drawHalf(random, difficulty);
  const thing = random.pick(['sock', 'mitten', 'boot', 'glove']);
  const single = difficulty === 3 ? 1 : 0;
  return {
    story: true,
    prompt: `${random.person()} finds ${pairs} pairs of ${plural(thing)}${single ? ` and 1 extra ${thing}` : ''}. How many ${plural(thing)} is that?`,
    answer: 2 * pairs + single,
    steps: [
      `Each pair is 2. Count by 2s: ${countBy(2, pairs)}.`,
      single && `Add the extra one: ${sumFact(2 * pairs, 1)}.`,
    ],
    mistakes: {
      swapsGroupsAndSize: pairs + single,
      addsInsteadOfMultiplying: pairs + 2 + single,
      stopsAfterOneStep: 2 * pairs,
    },
  };
}

export default {
  title: 'Two equal groups',
  standards: ['2.OA.C.3'],
  kinds: { splitPicture, fairShareStory, pairsStory, equalAddends },
};
