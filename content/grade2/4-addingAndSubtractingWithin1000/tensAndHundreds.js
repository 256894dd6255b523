import { gainStory } from '../../templates/addition/changeStories.js';
import { differenceOf, sumOf } from '../../templates/addition/equations.js';
import { facts } from '../../templates/addition/facts.js';

const roundJumps = facts(
  { first: [120, 350, 10], second: [100, 300, 100] },
  { first: [211, 759], second: [20, 60, 10], carries: 0 },
  { first: [161, 799], second: [30, 70, 10], carries: 1 },
);

export default {
  title: 'Tens and hundreds in your head',
  standards: ['2.NBT.B.8', '2.NBT.B.7'],
  kinds: {
    countOn: sumOf(roundJumps),
    countBack: differenceOf(roundJumps),
    roundGainStory: gainStory(roundJumps),
  },
};
