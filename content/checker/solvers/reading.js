// What a solver is written with. A solver takes `{ prompt, figure, choices, choiceFigures, unit }`
// and returns a value, a choice, the list of all true choices, or nothing if it can't tell.
import { readNumber } from '@tenleaf/rules';
import { NUMBER } from '../evaluate.js';

export { evaluate, isTrue } from '../evaluate.js';
export { findUnknown } from './findUnknown.js';

const SIGNED_NUMBER = new RegExp(`−?${NUMBER}`, 'g');

/** Every number in a text, in order, as Fractions. */
export const numbersIn = (text) =>
  (text.match(SIGNED_NUMBER) ?? []).map((number) => readNumber(number).value);

/** A solver for prompts that match. `solve` also gets the `match` and the prompt's `numbers`. */
export const onPrompt = (pattern, solve) => (seen) => {
  const match = pattern.exec(seen.prompt);
  return match ? solve({ ...seen, match, numbers: numbersIn(seen.prompt) }) : undefined;
};

/** The same, for one type of figure. */
export const onFigure = (type, pattern, solve) => (seen) =>
  seen.figure?.type === type ? onPrompt(pattern, solve)(seen) : undefined;
