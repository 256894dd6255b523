import {
  calculate,
  fixTheError,
  pairs,
  posing,
  rectangleArea,
  story,
} from '../../templates/calculations/index.js';
import {
  fractions,
  hasNoUnitFraction,
  multiplication,
  TAKING_A_PART,
  unitFractions,
} from '../../templates/fractions/index.js';

const products = pairs(
  multiplication,
  [unitFractions([2, 3, 4]), fractions([2, 3, 4, 5])],
  [fractions([3, 4, 5]), fractions([3, 4, 5, 6, 8]), hasNoUnitFraction],
  [fractions([5, 6, 8, 9]), fractions([7, 8, 9, 10, 12]), hasNoUnitFraction],
);

const readTheOverlap = posing(({ first, second, picture }, { difficulty }) => ({
  prompt:
    difficulty === 1
      ? `The square is 1 whole. What is ${first} of ${second}?`
      : 'The square is 1 whole. What product is shown where the marked rows and columns overlap?',
  figure: picture,
  lead: `The marked rows are ${first} of the square, and the marked columns are ${second}.`,
}));

export default {
  title: 'Multiply two fractions',
  standards: ['5.NF.B.4', '5.NF.B.6'],
  kinds: {
    multiplyFractions: calculate(products),
    fractionArea: rectangleArea(products, ['ft', 'yd', 'm']),
    partOfPartStory: story(products, [TAKING_A_PART]),
    readTheOverlap: readTheOverlap(products),
    fixTheProduct: fixTheError(products),
  },
  weights: { fractionArea: 0.7, readTheOverlap: 0.7, fixTheProduct: 0.5 },
};
