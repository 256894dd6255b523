import { exact, level, num } from '../../kit/index.js';
import {
  METRIC_PAIRS,
  compareUnits,
  leftInSmallUnits,
  shareInSmallUnits,
  toBiggerUnit,
  toSmallerUnit,
} from '../../templates/measurement/conversions.js';

function draw(random, difficulty) {
  const tenths = random.int(1, 8) * 10 + random.int(1, 9);
  const hundredths =
    random.pick([0, 0, random.int(1, 6) * 100]) +
    random.pick([random.int(2, 9), random.int(11, 99)]);
  return num(level(difficulty, random.int(2, 15), exact(tenths, 10), exact(hundredths, 100)));
}

const DECIMALS = { pairs: METRIC_PAIRS, draw, keys: ['point'] };

export default {
  title: 'Convert metric units',
  standards: ['5.MD.A.1'],
  kinds: {
    metricToBigger: toBiggerUnit(DECIMALS),
    metricLeftOver: leftInSmallUnits(DECIMALS),
    metricToSmaller: toSmallerUnit(DECIMALS),
    metricShares: shareInSmallUnits(DECIMALS),
    metricComparison: compareUnits(DECIMALS),
  },
  weights: { metricComparison: 0.5 },
};
