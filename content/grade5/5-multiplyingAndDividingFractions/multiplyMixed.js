import {
  calculate,
  fixTheError,
  pairs,
  rectangleArea,
  story,
} from '../../templates/calculations/index.js';
import {
  fractions,
  mixedNumbers,
  multiplication,
  SCALING,
  wholes,
} from '../../templates/fractions/index.js';

const products = pairs(
  multiplication,
  [wholes(2, 4), mixedNumbers([2, 3, 4], 1, 2)],
  [mixedNumbers([2, 3, 4], 1, 3), fractions([2, 3, 4, 5])],
  [mixedNumbers([2, 3, 4], 1, 3), mixedNumbers([2, 3, 4, 5, 8], 2, 5)],
);

export default {
  title: 'Multiply mixed numbers',
  standards: ['5.NF.B.4', '5.NF.B.6'],
  kinds: {
    timesAsMuchStory: story(products, [SCALING]),
    mixedArea: rectangleArea(products, ['in', 'ft', 'yd']),
    multiplyMixed: calculate(products),
    fixTheMixedProduct: fixTheError(products),
  },
  weights: { fixTheMixedProduct: 0.5 },
};
