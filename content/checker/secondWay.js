import { evaluate } from './evaluate.js';
import { solveAsSeen } from './solvers/index.js';

const valueOf = (result) => (result.toFraction ? result : evaluate(`${result}`.replace(/^-/, '−')));

function isSame(result, text) {
  const [one, other] = [valueOf(result), valueOf(text)];
  return result === text || Boolean(one && other?.equals(one));
}

const show = (results) => results.map((result) => result.toFraction?.() ?? result).join(' and ');

/** Solves a problem without its key. Gives `{ solved, fault }`. */
export function secondOpinion(problem, chapter) {
  let result;
  try {
    result = solveAsSeen(problem, chapter);
  } catch (error) {
    return { solved: false, fault: `breaks a solver: ${error.stack.split('\n', 2).join('')}` };
  }
  if (result === undefined) return { solved: false, fault: null };

  const { answer, choices } = problem;
  const tilesWorth = (value) => choices?.filter((choice) => isSame(value, choice)) ?? [value];
  const found = Array.isArray(result) ? result : tilesWorth(result);
  if (found.length === 1 && isSame(found[0], answer)) return { solved: true, fault: null };
  const verdict = show(found.length ? found : [result].flat()) || 'no true tile';
  return { solved: true, fault: `is ${answer}, but a second way gives ${verdict}` };
}
