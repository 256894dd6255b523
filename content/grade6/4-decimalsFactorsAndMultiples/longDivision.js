import { range } from '../../kit/index.js';
import { longRemainder, roundUpStory } from '../../templates/division/remainders.js';
import { packStory } from '../../templates/division/stories.js';
import { fixQuotient, longQuotient } from '../../templates/division/written.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [unround(11, 25), unround(21, 45)],
  [unround(16, 48), range(103, 309)],
  [unround(34, 68), range(405, 909)],
);

const crowds = pairsFrom(
  [[12, 15, 20, 25], unround(11, 19)],
  [unround(24, 48), unround(21, 45)],
  [unround(42, 68), unround(46, 98)],
);

export default {
  title: 'Long division with large numbers',
  standards: ['6.NS.B.2'],
  kinds: {
    longQuotient: longQuotient(draw),
    packStory: packStory(draw),
    longRemainder: longRemainder(draw),
    roundUpStory: roundUpStory(crowds),
    fixQuotient: fixQuotient(draw),
  },
  weights: { longQuotient: 1.4, roundUpStory: 0.7, fixQuotient: 0.6 },
};
