import { range } from '../../kit/index.js';
import { quotient } from '../../templates/division/facts.js';
import { tapeShare } from '../../templates/division/pictures.js';
import { shareStory } from '../../templates/division/stories.js';
import { areaQuotient, estimateQuotient } from '../../templates/division/written.js';
import { HUNDREDS, pairsFrom, TENS, unround } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom(
  [range(2, 4), unround(11, 24)],
  [range(3, 7), unround(23, 69)],
  [range(4, 8), unround(112, 249)],
);
const round = pairsFrom(
  [range(2, 4), TENS],
  [range(3, 6), HUNDREDS],
  [range(5, 9), [...TENS.slice(3), ...HUNDREDS.slice(2)]],
);

export default {
  title: 'Divide in parts',
  standards: ['4.NBT.B.6'],
  kinds: {
    areaQuotient: areaQuotient(draw),
    shareStory: shareStory(draw),
    roundQuotient: quotient(round),
    tapeShare: tapeShare(draw),
    estimateQuotient: estimateQuotient(round),
  },
  weights: { estimateQuotient: 0.6 },
};
