import { HIGHEST_GRADE, unitsOfGrade } from '../course.js';
import { isPassingScore } from '../scores.js';
import { judgeWindow, moveUpIfFinished, noMove } from './gradeMoves.js';
import { enterUnit, firstNotPassed } from './place.js';

export const REVIEWS_BEFORE_RETAKE = 2;

function markPassed(progress, unitId) {
  return { ...progress, passedUnitIds: [...new Set([...progress.passedUnitIds, unitId])] };
}

/** The unit's score starts afresh, so that one bad round long ago can't hold the child there. */
function repeatWeakestUnit(progress, units) {
  const scores = progress.topGradeScoreByUnit;
  const accuracy = ({ id }) => scores[id].correct / Math.max(scores[id].total, 1);
  const weakest = units.reduce((weaker, unit) =>
    accuracy(unit) < accuracy(weaker) ? unit : weaker,
  );
  const topGradeScoreByUnit = { ...scores, [weakest.id]: { correct: 0, total: 0 } };
  return enterUnit({ ...progress, topGradeScoreByUnit }, weakest);
}

function goOnAfterPass(progress, { course, day, sessionId }) {
  const units = unitsOfGrade(course, progress.grade);
  const later = units.slice(units.findIndex(({ id }) => id === progress.unitId) + 1);
  const next = firstNotPassed(progress, later);
  if (next) return noMove(enterUnit(progress, next));

  if (progress.grade === HIGHEST_GRADE) {
    const unit = firstNotPassed(progress, units);
    return noMove(unit ? enterUnit(progress, unit) : repeatWeakestUnit(progress, units));
  }
  const finished = { ...progress, stage: 'passed', failedChecks: 0, passingSessionId: sessionId };
  return moveUpIfFinished(finished, { course, day });
}

function oweReviews(progress, attempts) {
  return {
    ...progress,
    stage: 'review',
    reviewsOwed: REVIEWS_BEFORE_RETAKE,
    failedChecks: progress.failedChecks + 1,
    missedProblemIds: attempts.filter((one) => !one.isCorrect).map((one) => one.problemId),
  };
}

/** Applies a completed unit check. Gives `{ progress, adjustment, unitResult }`. */
export function applyCheck(progress, { course, planned, session, score }) {
  const { unitId, isUnlocked } = planned;
  const { id: sessionId, day, attempts } = session;
  const passed = isPassingScore(score);
  const unitResult = { unitId, score: score.correct / score.total, passed };
  const isCurrentUnit = unitId === progress.unitId;

  if (isCurrentUnit && progress.stage === 'check') {
    const outcome = passed
      ? goOnAfterPass(markPassed(progress, unitId), { course, day, sessionId })
      : judgeWindow(oweReviews(progress, attempts), { course, day });
    return { ...outcome, unitResult };
  }

  const isEarly = !isUnlocked || (isCurrentUnit && progress.stage === 'review');
  if (isEarly) return { ...noMove(progress), unitResult: null };

  // The child has moved since it was planned. A unit that was reopened still needs a new pass.
  return {
    ...noMove(passed && !isCurrentUnit ? markPassed(progress, unitId) : progress),
    unitResult,
  };
}
