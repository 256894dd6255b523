import { posing } from '../calculations/index.js';
import { divisionFigure } from '../division/written.js';

const VERBS = { '+': 'Add.', '−': 'Subtract.', '×': 'Multiply.', '÷': 'Divide.' };

/** A working set out in columns, or as a long division. */
export const onPaper = posing(({ first, sign, second }) => ({
  prompt: VERBS[sign],
  figure:
    sign === '÷'
      ? divisionFigure(first, second)
      : { type: 'column', operator: sign, numbers: stacked(first, sign, second).map(String) },
}));

// The factor with more digits goes on top.
const stacked = (first, sign, second) =>
  sign === '×' && first.units < second.units ? [second, first] : [first, second];
