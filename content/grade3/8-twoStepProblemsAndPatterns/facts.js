import { range } from '../../kit/index.js';
import { pairsFrom } from '../../templates/multiplication/pairs.js';

/** The times-table facts that this unit's two-step problems are built on. */
export const drawFact = pairsFrom(
  [range(2, 4), range(2, 5)],
  [range(3, 6), range(4, 8)],
  [range(6, 9), range(6, 9)],
);
