import { level, mixed } from '../../kit/index.js';
import {
  CUSTOMARY_PAIRS,
  compareUnits,
  leftInSmallUnits,
  shareInSmallUnits,
  toBiggerUnit,
  toSmallerUnit,
} from '../../templates/measurement/conversions.js';

function draw(random, difficulty) {
  const parts = level(difficulty, 1, 2, random.int(3, 4));
  return mixed(random.int(1, 7) * parts + random.pick([1, Math.max(1, parts - 1)]), parts);
}

const FRACTIONS = { pairs: CUSTOMARY_PAIRS, draw };

export default {
  title: 'Convert customary units',
  standards: ['5.MD.A.1'],
  kinds: {
    customaryToSmaller: toSmallerUnit(FRACTIONS),
    customaryShares: shareInSmallUnits(FRACTIONS),
    customaryToBigger: toBiggerUnit({ ...FRACTIONS, keys: ['fraction'] }),
    customaryLeftOver: leftInSmallUnits(FRACTIONS),
    customaryComparison: compareUnits(FRACTIONS),
  },
  weights: { customaryComparison: 0.5 },
};
