import { problemsOfUnit } from '../course.js';
import { readHistory } from '../history.js';
import { difficultiesAt } from '../progress/ladder.js';
import { kindsOf } from './lessonProblems.js';
import { pickProblems } from './pickProblems.js';

/**
 * The check's misses that are not yet put right, then others of the same kinds. A review that is
 * cached before its check is played goes by all that the child last got wrong in the unit.
 */
export function pickReviewProblems({ course, progress, history, random }) {
  const problems = problemsOfUnit(course.unitById.get(progress.unitId));
  const { isUnseen, wasLastWrong, recency } = readHistory(history);
  const missedIds =
    progress.stage === 'review'
      ? progress.missedProblemIds
      : problems.filter(wasLastWrong).map(({ id }) => id);
  const missed = new Set(missedIds);
  const missedKinds = kindsOf(course, missedIds);
  const freshAndVaried = (problem, uses) =>
    uses + (isUnseen(problem) ? random() : 1 + recency(problem));

  return pickProblems(difficultiesAt(progress.ladder), [
    {
      problems: () => problems.filter((one) => missed.has(one.id) && wasLastWrong(one)),
      rank: recency,
    },
    { problems: () => problems.filter(({ kind }) => missedKinds.has(kind)), rank: freshAndVaried },
    { problems: () => problems, rank: freshAndVaried },
  ]);
}
