import { readHistory } from '../history.js';
import { CHECK_LENGTH } from '../scores.js';
import { createKindCounter, easyToHard, takeBest } from './pickProblems.js';

// The same for every child, so that a pass means the same for every child.
const CHECK_DIFFICULTIES = [1, 1, 1, 1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 3];

/** Twenty problems dealt round the unit's lessons, unseen ones first. */
export function pickCheckProblems({ course, progress, history, random }) {
  const { isUnseen, recency } = readHistory(history);
  const pools = course.unitById.get(progress.unitId).lessons.map(({ problems }) => [...problems]);
  const firstPool = Math.floor(random() * pools.length);
  const kinds = createKindCounter();
  const rank = (problem) =>
    isUnseen(problem) ? kinds.uses(problem) + random() : CHECK_LENGTH + recency(problem);

  const picked = CHECK_DIFFICULTIES.map((difficulty, position) => {
    const problem = takeBest(pools[(firstPool + position) % pools.length], difficulty, rank);
    kinds.add(problem);
    return problem;
  });
  return easyToHard(picked);
}
