import { range } from '../../kit/index.js';
import { missingFactor, product } from '../../templates/multiplication/facts.js';
import { pairsFrom, TENS } from '../../templates/multiplication/pairs.js';
import { tapeProduct } from '../../templates/multiplication/pictures.js';
import { groupsStory, priceStory } from '../../templates/multiplication/stories.js';

const draw = pairsFrom(
  [range(2, 4), [10, 20, 30, 40]],
  [range(3, 6), TENS],
  [range(5, 9), [40, 60, 70, 80, 90]],
);

// Third graders don't divide hundreds yet, so the factor to find is the one-digit one.
const tensFirst = (random, difficulty) => draw(random, difficulty).reverse();

export default {
  title: 'Multiply by tens',
  standards: ['3.NBT.A.3'],
  kinds: {
    tensProduct: product(draw),
    tensStory: groupsStory(draw),
    tensTape: tapeProduct(draw),
    howManyTens: missingFactor(tensFirst),
    tensPrices: priceStory(draw),
  },
};
