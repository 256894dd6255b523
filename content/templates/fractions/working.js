import { FRACTION_PAD, withWholesOut } from './written.js';

// Past these, a problem tests long multiplication more than fractions.
const MAX_BOTTOM = 60;
const MAX_PIECES = 400;

export const inLowestTerms = ({ n, d }) => withWholesOut(Number(n), Number(d));

/** Completes the working of a fraction calculation, or gives null if its result is unwieldy. */
export function fractionWorking(working) {
  const { result } = working;
  if (result.bottom > MAX_BOTTOM || result.pieces > MAX_PIECES) return null;
  return { ...working, answer: `${result}`, keys: FRACTION_PAD };
}
