import { HIGHEST_GRADE } from '../course.js';
import { recordAnswers } from '../history.js';
import { practiceKind } from '../pacing.js';
import { CHECK_LENGTH, SESSION_LENGTH, sumScores } from '../scores.js';
import { applyCheck } from './checkResults.js';
import { addToWindow, judgeWindow } from './gradeMoves.js';
import { advanceInUnit } from './lessonPace.js';

// A problem that the device could not draw is not scored. With too many, the rest prove nothing.
const LEAST_SHARE_SCORED = 0.8;

function kindOnArrival(progress, planned, dailyThisWeek) {
  if (planned.kind === 'unitCheck') return 'unitCheck';
  const isOwed = progress.stage === 'review' && progress.unitId === planned.unitId;
  const isReview = planned.kind === 'review' && isOwed && !planned.isSettled;
  return isReview ? 'review' : practiceKind(dailyThisWeek);
}

function tallyTopGrade(progress, { grade, unitId }, score) {
  if (grade !== HIGHEST_GRADE) return progress;
  const scores = progress.topGradeScoreByUnit;
  const sum = scores[unitId] ? sumScores([scores[unitId], score]) : score;
  return { ...progress, topGradeScoreByUnit: { ...scores, [unitId]: sum } };
}

function applyPractice(progress, { course, history, planned, session, kind, score }) {
  // The child may be back in its grade by now, but it says nothing of how they are doing there.
  const hasMovedSince = progress.lastMoveDay !== null && session.day < progress.lastMoveDay;
  if (hasMovedSince) return { progress };

  let next = progress;
  if (planned.unitId === progress.unitId) {
    next = advanceInUnit(next, { ...planned, course, history, kind, score });
  }
  if (planned.grade === progress.grade) {
    next = addToWindow(next, { sessionId: session.id, ...score });
  }
  return { ...judgeWindow(next, { course, day: session.day }), unitResult: null };
}

/**
 * Everything that an ended session changes.
 *
 * - `history`: the child's history in the unit that the session was planned for.
 * - `planned`: `{ kind, grade, unitId, lessonId }`, with `isSettled` (it has already counted) and
 *   `isUnlocked` (the session that it opens after, if any, is settled).
 * - `session`: `{ id, status, day, attempts: [{ problemId, isCorrect }] }`.
 * - `dailyThisWeek`: the dots already filled in the week of that day.
 */
export function applySession({ course, progress, history, planned, session, dailyThisWeek }) {
  const { status, attempts } = session;
  const score = { correct: attempts.filter((one) => one.isCorrect).length, total: attempts.length };
  const kind = kindOnArrival(progress, planned, dailyThisWeek);
  const recorded = {
    ...score,
    kind,
    progress: { ...progress, sessionsPlayed: progress.sessionsPlayed + (score.total ? 1 : 0) },
    history: recordAnswers(history, attempts),
    adjustment: null,
    unitResult: null,
    settlesPlan: false,
  };

  const isCheck = kind === 'unitCheck';
  const isScored = score.total >= (isCheck ? CHECK_LENGTH : SESSION_LENGTH) * LEAST_SHARE_SCORED;
  if (status !== 'completed' || planned.isSettled || !isScored) return recorded;

  const tallied = tallyTopGrade(recorded.progress, planned, score);
  const context = { course, history: recorded.history, planned, session, kind, score };
  const outcome = isCheck ? applyCheck(tallied, context) : applyPractice(tallied, context);
  return { ...recorded, ...outcome, settlesPlan: !isCheck || outcome.unitResult !== null };
}
