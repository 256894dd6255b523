import { range } from '../../kit/index.js';
import { missingInDivision, quotient } from '../../templates/division/facts.js';
import { packStory } from '../../templates/division/stories.js';
import { areaQuotient, estimateQuotient } from '../../templates/division/written.js';
import { HUNDREDS, pairsFrom, TENS, unround } from '../../templates/multiplication/pairs.js';

const draw = pairsFrom([TENS, range(2, 9)], [TENS, TENS], [TENS, unround(23, 98)]);
const inParts = pairsFrom(
  [[20, 30, 40], range(11, 15)],
  [TENS, unround(21, 49)],
  [[20, 30, 40], unround(112, 249)],
);
const friendly = pairsFrom([TENS, range(3, 9)], [TENS, TENS], [[20, 30, 40], HUNDREDS.slice(0, 2)]);

export default {
  title: 'Divide by tens, and estimate',
  standards: ['5.NBT.B.6'],
  kinds: {
    tensQuotient: quotient(draw),
    packStory: packStory(draw),
    areaQuotient: areaQuotient(inParts),
    estimateQuotient: estimateQuotient(friendly),
    missingInDivision: missingInDivision(draw),
  },
  weights: { packStory: 1.3, estimateQuotient: 0.7 },
};
