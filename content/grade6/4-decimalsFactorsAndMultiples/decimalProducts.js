import {
  anyOf,
  missingNumber,
  pairs,
  rectangleArea,
  story,
} from '../../templates/calculations/index.js';
import {
  AT_A_RATE,
  decimalProduct,
  decimals,
  onPaper,
  placeThePoint,
} from '../../templates/decimals/index.js';

const products = pairs(
  decimalProduct,
  [decimals('0.2', '0.9'), decimals('0.6', '2.5')],
  [decimals('1.2', '4.9'), decimals('2.3', '9.9')],
  [decimals('2.3', '7.9'), anyOf(decimals('3.04', '9.96'), decimals('0.024', '0.098'))],
);

export default {
  title: 'Multiply any decimals',
  standards: ['6.NS.B.3'],
  kinds: {
    multiplyOnPaper: onPaper(products),
    rateStory: story(products, [AT_A_RATE]),
    rectangleArea: rectangleArea(products, ['m', 'cm', 'km']),
    placeThePoint: placeThePoint(products),
    missingDividend: missingNumber(products, '÷'),
  },
  weights: { rectangleArea: 0.7, placeThePoint: 0.7, missingDividend: 0.5 },
};
