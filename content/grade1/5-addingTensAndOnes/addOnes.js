import { count, level } from '../../kit/index.js';
import { gainStory } from '../../templates/addition/changeStories.js';
import { sumOf } from '../../templates/addition/equations.js';
import { facts } from '../../templates/addition/facts.js';
import { plus } from '../../templates/addition/methods.js';
import { picturedSum } from '../../templates/addition/pictures.js';
import { blocksOf } from '../../templates/placeValue/places.js';

const someOnes = facts(
  { first: [21, 46], second: [2, 5], carries: 0 },
  { first: [41, 96], second: [3, 7], carries: 0 },
  { first: [24, 89], second: [4, 9], carries: 1 },
);

function toTheNextTen(random, difficulty) {
  const goal = 10 * random.int(3, 9);
  const answer = random.int(...level(difficulty, [1, 3], [3, 6], [5, 9]));
  const start = goal - answer;
  return {
    prompt: `Make the next ten.\n${start} + ? = ${goal}`,
    figure: difficulty < 3 && blocksOf(start),
    answer,
    steps: [
      `${start} has ${count(start % 10, 'one')}, and ${plus(start % 10, answer)}.`,
      `So ${plus(start, answer)}.`,
    ],
    mistakes: { addsTheNumbersShown: start + goal, countsMarksNotHops: answer + 1 },
  };
}

export default {
  title: 'Add ones',
  standards: ['1.NBT.C.4'],
  kinds: {
    onesSum: sumOf(someOnes),
    onesGainStory: gainStory(someOnes),
    toTheNextTen,
    onesBlocks: picturedSum(someOnes),
  },
};
