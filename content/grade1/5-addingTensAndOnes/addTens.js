import { gainStory } from '../../templates/addition/changeStories.js';
import { sumOf } from '../../templates/addition/equations.js';
import { facts } from '../../templates/addition/facts.js';
import { picturedSum } from '../../templates/addition/pictures.js';

const wholeTens = facts(
  { first: [10, 40, 10], second: [10, 30, 10], total: [30, 70] },
  { first: [20, 70, 10], second: [20, 50, 10], total: [60, 90] },
  { first: [21, 69], second: [20, 50, 10], total: [51, 99], where: ({ first }) => first % 10 },
);

export default {
  title: 'Add tens',
  standards: ['1.NBT.C.4'],
  kinds: {
    tensSum: sumOf(wholeTens),
    tensBlocks: picturedSum(wholeTens),
    tensGainStory: gainStory(wholeTens),
  },
};
