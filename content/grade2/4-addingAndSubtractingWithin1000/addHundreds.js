import { addInColumns, fixColumnSum } from '../../templates/addition/columns.js';
import { facts, WITHIN_1000 } from '../../templates/addition/facts.js';
import { wholeStory } from '../../templates/addition/partStories.js';
import { picturedSum } from '../../templates/addition/pictures.js';

const smallPiles = facts(
  { first: [111, 245], second: [111, 134], carries: 0 },
  { first: [124, 258], second: [113, 229], carries: 1 },
  { first: [145, 289], second: [136, 278], carries: 2 },
);

export default {
  title: 'Add three-digit numbers',
  standards: ['2.NBT.B.7'],
  kinds: {
    columnSum: addInColumns(WITHIN_1000),
    wholeStory: wholeStory(WITHIN_1000),
    addBlocks: picturedSum(smallPiles),
    fixTheSum: fixColumnSum(WITHIN_1000),
  },
};
