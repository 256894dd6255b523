import {
  calculate,
  fixTheError,
  pairs,
  rectangleArea,
  story,
} from '../../templates/calculations/index.js';
import {
  AT_A_RATE,
  decimalProduct,
  decimals,
  placeThePoint,
} from '../../templates/decimals/index.js';

const products = pairs(
  decimalProduct,
  [decimals('0.2', '0.9'), decimals('0.2', '0.9')],
  [decimals('0.2', '0.9'), decimals('1.2', '6.9')],
  [decimals('1.2', '4.9'), decimals('2.3', '9.9')],
);

export default {
  title: 'Multiply two decimals',
  standards: ['5.NBT.B.7'],
  kinds: {
    multiplyDecimals: calculate(products),
    rectangleArea: rectangleArea(products, ['m', 'cm', 'km']),
    rateStory: story(products, [AT_A_RATE]),
    placeThePoint: placeThePoint(products),
    fixTheProduct: fixTheError(products),
  },
  weights: { placeThePoint: 0.5, fixTheProduct: 0.4 },
};
