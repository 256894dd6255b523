import {
  anyOf,
  calculate,
  countTheJumps,
  missingNumber,
  pairs,
  readTheTape,
  story,
} from '../../templates/calculations/index.js';
import {
  division,
  FITTING_IN,
  SHARING,
  unitFractions,
  wholes,
} from '../../templates/fractions/index.js';

const SIZES = [
  [wholes(2, 4), unitFractions([2, 3, 4])],
  [wholes(3, 6), unitFractions([3, 4, 5, 6])],
  [wholes(5, 15), unitFractions([6, 8, 10, 12])],
];

const byUnitFraction = pairs(division, ...SIZES);
const byWhole = pairs(division, ...SIZES.map((draws) => draws.toReversed()));
const either = anyOf(byUnitFraction, byWhole);

export default {
  title: 'Divide with unit fractions',
  standards: ['5.NF.B.7'],
  kinds: {
    divideWithUnit: calculate(either),
    unitFractionStory: anyOf(story(byUnitFraction, [FITTING_IN]), story(byWhole, [SHARING])),
    countTheJumps: countTheJumps(byUnitFraction),
    shareAUnitFraction: readTheTape(byWhole),
    missingFactor: missingNumber(either, '×'),
  },
  weights: { countTheJumps: 0.6, shareAUnitFraction: 0.6, missingFactor: 0.5 },
};
