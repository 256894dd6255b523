import { range } from '../../kit/index.js';
import { longRemainder } from '../../templates/division/remainders.js';
import { packStory } from '../../templates/division/stories.js';
import { fixQuotient, longQuotient } from '../../templates/division/written.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';

// A zero inside the quotient is the step that children most often skip.
const withInnerZero = unround(301, 1099).filter((number) => String(number).includes('0'));
const draw = pairsFrom(
  [range(2, 4), unround(13, 29)],
  [range(3, 6), unround(54, 165)],
  [range(4, 9), withInnerZero],
);

export default {
  title: 'Long division',
  standards: ['4.NBT.B.6'],
  kinds: {
    longQuotient: longQuotient(draw),
    packStory: packStory(draw),
    longRemainder: longRemainder(draw),
    fixQuotient: fixQuotient(draw),
  },
  weights: { longQuotient: 1.4 },
};
