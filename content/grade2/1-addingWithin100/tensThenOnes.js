import { gainStory } from '../../templates/addition/changeStories.js';
import { sumOf } from '../../templates/addition/equations.js';
import { facts, WITHIN_100 } from '../../templates/addition/facts.js';
import { jumpsOn, picturedSum } from '../../templates/addition/pictures.js';

const onTheLine = facts(
  { first: [10, 65], second: [14, 18], carries: 0 },
  { first: [15, 68], second: [14, 28], carries: 1 },
  { first: [25, 69], second: [15, 29], carries: 1 },
);

export default {
  title: 'Add the tens, then the ones',
  standards: ['2.NBT.B.5', '2.MD.B.6', '2.OA.A.1'],
  kinds: {
    sum: sumOf(WITHIN_100),
    jumpsOn: jumpsOn(onTheLine),
    blocks: picturedSum(WITHIN_100),
    gainStory: gainStory(WITHIN_100),
  },
};
