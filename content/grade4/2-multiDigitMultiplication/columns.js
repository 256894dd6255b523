import { range } from '../../kit/index.js';
import { pairsFrom, unround } from '../../templates/multiplication/pairs.js';
import { groupsStory, priceStory } from '../../templates/multiplication/stories.js';
import { columnProduct, fixProduct, missingDigit } from '../../templates/multiplication/written.js';

const twoDigits = [range(2, 4), unround(12, 43)];
const threeDigits = [range(3, 7), unround(114, 689)];
const draw = pairsFrom(twoDigits, threeDigits, [range(6, 9), unround(1234, 8789)]);

export default {
  title: 'Multiply in columns',
  standards: ['4.NBT.B.5', '4.OA.A.3'],
  kinds: {
    columnProduct: columnProduct(draw),
    priceStory: priceStory(pairsFrom(twoDigits, threeDigits, threeDigits)),
    fixProduct: fixProduct(draw),
    missingDigit: missingDigit(draw),
    groupsStory: groupsStory(draw),
  },
  weights: { columnProduct: 1.7 },
};
