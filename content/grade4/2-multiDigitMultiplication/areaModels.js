import { range } from '../../kit/index.js';
import { product } from '../../templates/multiplication/facts.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';
import { rowsStory } from '../../templates/multiplication/stories.js';
import { areaBox, areaProduct } from '../../templates/multiplication/written.js';

const draw = pairsFrom(
  [range(2, 5), unround(12, 39)],
  [range(3, 6), unround(112, 399)],
  [range(6, 9), unround(346, 989)],
);

export default {
  title: 'Multiply in parts',
  standards: ['4.NBT.B.5'],
  kinds: {
    areaProduct: areaProduct(draw),
    rowsStory: rowsStory(draw),
    areaBox: areaBox(draw),
    productInParts: product(draw),
  },
};
