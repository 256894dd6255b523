import { product } from '../../templates/multiplication/facts.js';
import { pairsFrom, TENS, unround } from '../../templates/multiplication/pairs.js';
import { groupsStory } from '../../templates/multiplication/stories.js';
import { areaBox, areaProduct, columnProduct } from '../../templates/multiplication/written.js';

const draw = pairsFrom(
  [unround(11, 14), unround(12, 24)],
  [unround(13, 29), unround(23, 59)],
  [unround(34, 79), unround(46, 98)],
);

export default {
  title: 'Two digits times two digits',
  standards: ['4.NBT.B.5'],
  kinds: {
    fourBoxProduct: areaProduct(draw),
    twoDigitStory: groupsStory(draw),
    twoRowProduct: columnProduct(draw),
    fourBoxGap: areaBox(draw),
    timesTens: product(pairsFrom([[10, 20, 30], TENS], [TENS, TENS], [TENS, unround(23, 89)])),
  },
  weights: { twoDigitStory: 1.3 },
};
