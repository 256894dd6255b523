import { level, range, sum } from '../../kit/index.js';
import { columnSum } from '../../templates/addition/columnMethod.js';
import { column } from '../../templates/addition/columns.js';
import { addends, template } from '../../templates/addition/facts.js';
import { plus } from '../../templates/addition/methods.js';
import { severalPartsStory } from '../../templates/addition/partStories.js';

const several = addends(
  {
    spans: [
      [10, 30, 10],
      [11, 15],
      [20, 24],
    ],
    most: 70,
  },
  {
    spans: [
      [12, 39],
      [11, 29],
      [11, 29],
    ],
    most: 90,
  },
  {
    spans: [
      [15, 39],
      [13, 29],
      [14, 29],
      [12, 19],
    ],
    most: 100,
  },
);

const tallColumn = template((numbers) => ({
  prompt: 'Add.',
  figure: column('+', numbers),
  ...columnSum(numbers),
}));

function friendlyPair(random, difficulty) {
  const pair = 10 * random.int(3, level(difficulty, 4, 6, 6));
  const first = random.int(11, pair - 11);
  const others = range(1, difficulty === 3 ? 2 : 1).map(() => random.int(11, 28));
  const total = pair + sum(others);
  if (first % 10 === 0 || total > 100) return null;
  const numbers =
    difficulty === 1 ? [first, pair - first, ...others] : [first, ...others, pair - first];
  return {
    prompt: `First add two numbers whose ones make 10.\n${numbers.join(' + ')} = ?`,
    answer: total,
    steps: [
      `You can add in any order. Start with ${plus(first, pair - first)}.`,
      `Then ${[pair, ...others].join(' + ')} = ${total}.`,
    ],
    mistakes: { dropsCarry: total - 10, leavesOutAddend: others.map((other) => total - other) },
  };
}

export default {
  title: 'Add three or four numbers',
  standards: ['2.NBT.B.6', '2.NBT.B.9'],
  kinds: {
    tallColumn: tallColumn(several),
    severalPartsStory: severalPartsStory(several),
    friendlyPair,
  },
};
