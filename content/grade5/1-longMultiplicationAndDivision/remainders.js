import { range } from '../../kit/index.js';
import {
  findDividend,
  leftoverStory,
  longRemainder,
  roundUpStory,
} from '../../templates/division/remainders.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [[11, 12, 15, 20, 25], range(2, 6)],
  [unround(12, 36), range(11, 29)],
  [unround(34, 78), range(24, 68)],
);

export default {
  title: 'Long division with remainders',
  standards: ['5.NBT.B.6'],
  kinds: {
    longRemainder: longRemainder(draw),
    roundUpStory: roundUpStory(draw),
    leftoverStory: leftoverStory(draw),
    findDividend: findDividend(draw),
  },
  weights: { longRemainder: 1.6 },
};
