import { lossStory } from '../../templates/addition/changeStories.js';
import { fixColumnDifference, subtractInColumns } from '../../templates/addition/columns.js';
import { facts, WITHIN_1000 } from '../../templates/addition/facts.js';
import { picturedDifference } from '../../templates/addition/pictures.js';

const tradesOnlyATen = ({ first, second }) => (first % 10) + (second % 10) >= 10;

const smallPiles = facts(
  { first: [111, 234], second: [111, 134], carries: 0 },
  { first: [121, 345], second: [122, 254], carries: 0 },
  { first: [114, 249], second: [115, 239], carries: 1, where: tradesOnlyATen },
);

export default {
  title: 'Subtract three-digit numbers',
  standards: ['2.NBT.B.7'],
  kinds: {
    columnDifference: subtractInColumns(WITHIN_1000),
    lossStory: lossStory(WITHIN_1000),
    crossOutBlocks: picturedDifference(smallPiles),
    fixTheDifference: fixColumnDifference(WITHIN_1000),
  },
};
