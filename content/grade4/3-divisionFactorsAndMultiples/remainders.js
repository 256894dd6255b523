import { range } from '../../kit/index.js';
import {
  findDividend,
  leftoverPicture,
  leftoverStory,
  longRemainder,
} from '../../templates/division/remainders.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [range(3, 5), range(2, 4)],
  [range(4, 7), range(4, 8)],
  [range(6, 9), range(5, 9)],
);

export default {
  title: 'Remainders',
  standards: ['4.NBT.B.6', '4.OA.A.3'],
  kinds: {
    factRemainder: longRemainder(draw),
    leftoverStory: leftoverStory(draw),
    leftoverPicture: leftoverPicture(draw),
    findDividend: findDividend(draw),
  },
};
