import { lossStory } from '../../templates/addition/changeStories.js';
import { differenceOf } from '../../templates/addition/equations.js';
import { facts, WITHIN_100 } from '../../templates/addition/facts.js';
import { jumpsBack, picturedDifference } from '../../templates/addition/pictures.js';

const onTheLine = facts(
  { first: [11, 64], second: [14, 17], carries: 0 },
  { first: [13, 69], second: [14, 27], carries: 1 },
  { first: [23, 68], second: [16, 29], carries: 1 },
);

export default {
  title: 'Subtract the tens, then the ones',
  standards: ['2.NBT.B.5', '2.MD.B.6', '2.OA.A.1'],
  kinds: {
    difference: differenceOf(WITHIN_100),
    jumpsBack: jumpsBack(onTheLine),
    crossOutBlocks: picturedDifference(WITHIN_100),
    lossStory: lossStory(WITHIN_100),
  },
};
