import { agree } from '../../kit/index.js';
import {
  calculate,
  fixTheError,
  pairs,
  posing,
  story,
} from '../../templates/calculations/index.js';
import {
  fractions,
  hasNoUnitFraction,
  multiplication,
  TAKING_A_PART,
  wholes,
} from '../../templates/fractions/index.js';

const comesOutWhole = (part, amount) =>
  amount.whole % part.bottom === 0 && amount.whole > part.bottom;

const products = pairs(
  multiplication,
  [fractions([2, 3, 4, 5]), wholes(6, 20), comesOutWhole],
  [fractions([4, 5, 6, 8, 10]), wholes(16, 48), comesOutWhole, hasNoUnitFraction],
  [
    fractions([3, 4, 5, 6, 8]),
    wholes(7, 22),
    (part, amount) => amount.whole % part.bottom > 0,
    hasNoUnitFraction,
  ],
);

const filledPartOfTape = posing(({ first, second, picture }) => ({
  prompt: 'The parts of the tape are equal. How long is the piece that is filled in?',
  figure: picture,
  lead: `${first.top} of the ${first.bottom} parts ${agree(first.top, 'is', 'are')} filled in, so find ${first} × ${second}.`,
}));

export default {
  title: 'A fraction of a whole number',
  standards: ['5.NF.B.4', '5.NF.B.6'],
  kinds: {
    fractionOfWhole: calculate(products),
    partOfWholeStory: story(products, [TAKING_A_PART]),
    filledPartOfTape: filledPartOfTape(products),
    fixThePart: fixTheError(products),
  },
  weights: { fixThePart: 0.5 },
};
