import { range } from '../../kit/index.js';
import { shareStory, spendStory } from '../../templates/division/stories.js';
import { areaQuotient, longQuotient } from '../../templates/division/written.js';
import { missingFactor } from '../../templates/multiplication/facts.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [[11, 12, 15, 21, 25], range(11, 15)],
  [unround(13, 45), unround(16, 59)],
  [unround(23, 47), range(102, 209)],
);

export default {
  title: 'Two-digit divisors',
  standards: ['5.NBT.B.6'],
  kinds: {
    longQuotient: longQuotient(draw),
    shareStory: shareStory(draw),
    areaQuotient: areaQuotient(draw),
    missingFactor: missingFactor(draw),
    spendStory: spendStory(draw),
  },
  weights: { longQuotient: 1.5 },
};
