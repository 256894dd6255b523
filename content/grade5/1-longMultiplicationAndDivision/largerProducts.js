import { range } from '../../kit/index.js';
import { product } from '../../templates/multiplication/facts.js';
import { HUNDREDS, pairsFrom, TENS, unround } from '../../templates/multiplication/pairs.js';
import { priceStory, rowsStory } from '../../templates/multiplication/stories.js';
import { columnProduct, missingDigit } from '../../templates/multiplication/written.js';

const easy = [unround(11, 15), unround(101, 232)];
const long = pairsFrom(
  easy,
  [unround(12, 35), unround(1012, 2999)],
  [unround(102, 329), unround(334, 789)],
);
const shorter = pairsFrom(
  easy,
  [unround(16, 39), unround(124, 399)],
  [unround(23, 49), unround(235, 699)],
);
const round = pairsFrom(
  [TENS, HUNDREDS],
  [TENS, range(120, 490, 10)],
  [HUNDREDS, unround(124, 689)],
);

export default {
  title: 'Larger products',
  standards: ['5.NBT.B.5'],
  kinds: {
    longProduct: columnProduct(long),
    priceStory: priceStory(shorter),
    missingDigit: missingDigit(shorter),
    roundProduct: product(round),
    rowsStory: rowsStory(shorter),
  },
  weights: { longProduct: 1.5 },
};
