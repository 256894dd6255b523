import { problemsOfUnit } from '../course.js';
import { readHistory } from '../history.js';
import { difficultiesAt } from '../progress/ladder.js';
import { currentPlace } from '../progress/place.js';
import { SESSION_LENGTH } from '../scores.js';
import { pickProblems } from './pickProblems.js';

// A kind that was just missed is picked this many times before any other kind is picked once.
const MISSED_KIND_LEAD = 2;

export const kindsOf = (course, problemIds) =>
  new Set(problemIds.map((id) => course.problemById.get(id)?.kind));

/** The current lesson's unseen problems, then those last answered wrong, then a mix of the unit. */
export function pickLessonProblems({ course, progress, history, random }) {
  const { unit, lesson } = currentPlace(course, progress);
  const { isUnseen, wasLastWrong, recency } = readHistory(history);
  const latestMisses = history.slice(-SESSION_LENGTH).filter(([, wasRight]) => !wasRight);
  const missedKinds = kindsOf(
    course,
    latestMisses.map(([problemId]) => problemId),
  );

  return pickProblems(difficultiesAt(progress.ladder), [
    {
      problems: () => lesson.problems.filter(isUnseen),
      rank: ({ kind }, uses) => uses + (missedKinds.has(kind) ? 0 : MISSED_KIND_LEAD) + random(),
    },
    { problems: () => lesson.problems.filter(wasLastWrong), rank: recency },
    { problems: () => problemsOfUnit(unit), rank: recency },
  ]);
}
