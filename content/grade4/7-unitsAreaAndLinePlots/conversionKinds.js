import { level } from '../../kit/index.js';
import {
  compareUnits,
  finishTheTable,
  leftInSmallUnits,
  shareInSmallUnits,
  toSmallerUnit,
} from '../../templates/measurement/conversions.js';

const draw = (random, difficulty) =>
  String(random.int(...level(difficulty, [2, 5], [4, 9], [5, 12])));

/** The same five kinds serve both systems of units, named apart so that a review keeps to one. */
export function conversionKinds(system, pairs) {
  const options = { pairs, draw };
  return {
    kinds: {
      [`${system}ToSmaller`]: toSmallerUnit(options),
      [`${system}Table`]: finishTheTable(options),
      [`${system}LeftOver`]: leftInSmallUnits(options),
      [`${system}Shares`]: shareInSmallUnits(options),
      [`${system}Comparison`]: compareUnits(options),
    },
    weights: { [`${system}Comparison`]: 0.5 },
  };
}
