import { sumOf } from '../../templates/addition/equations.js';
import { facts, template } from '../../templates/addition/facts.js';
import { plus } from '../../templates/addition/methods.js';
import { wholeStory } from '../../templates/addition/partStories.js';
import { picturedSum } from '../../templates/addition/pictures.js';

const twoDigits = facts(
  { first: [11, 25], second: [11, 14], carries: 0 },
  { first: [21, 56], second: [12, 33], carries: 0 },
  { first: [16, 58], second: [13, 28], carries: 1 },
);

const finishTheWork = template(({ first, second, total }, random) => {
  const ones = second % 10;
  const tens = second - ones;
  return {
    prompt: `${random.person()} starts with ${plus(first, tens)}. Finish the work.\n${first} + ${second} = ?`,
    answer: total,
    steps: [
      `${second} is ${tens} and ${ones}. The ${tens} is added, but the ${ones} is not.`,
      plus(first + tens, ones),
    ],
    mistakes: { stopsAfterOneStep: first + tens, mixesTensAndOnes: first + tens + ones * 10 },
  };
});

export default {
  title: 'Add two-digit numbers',
  standards: ['1.NBT.C.4'],
  kinds: {
    twoDigitSum: sumOf(twoDigits),
    twoDigitBlocks: picturedSum(twoDigits),
    wholeStory: wholeStory(twoDigits),
    finishTheWork: finishTheWork(twoDigits),
  },
};
