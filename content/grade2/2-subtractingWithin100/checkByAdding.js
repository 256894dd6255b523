import { unknownLossStory } from '../../templates/addition/changeStories.js';
import { blankInDifference, bond } from '../../templates/addition/equations.js';
import { template, WITHIN_100 } from '../../templates/addition/facts.js';
import { minus, plus } from '../../templates/addition/methods.js';
import { bondPart } from '../../templates/addition/pictures.js';

const chooseTheCheck = template(({ first, second, total }, _random, difficulty) => ({
  prompt: `Which one checks this?\n${minus(total, second)}`,
  figure: difficulty === 1 && bond(total, second, first),
  answer: `${first} + ${second}`,
  tiles: [`${total} + ${first}`],
  steps: [
    `Put the ${second} that was taken back with the ${first} that is left.`,
    `${plus(first, second)}, the number we started with.`,
  ],
  mistakes: {
    addsTheNumbersShown: `${total} + ${second}`,
    subtractsInsteadOfAdding: `${Math.max(first, second)} − ${Math.min(first, second)}`,
  },
}));

export default {
  title: 'Check by adding',
  standards: ['2.NBT.B.5', '2.NBT.B.9', '2.OA.A.1'],
  kinds: {
    missingNumber: blankInDifference(WITHIN_100),
    unknownLossStory: unknownLossStory(WITHIN_100),
    chooseTheCheck: chooseTheCheck(WITHIN_100),
    twoDigitBond: bondPart(WITHIN_100),
  },
  weights: { chooseTheCheck: 0.6 },
};
