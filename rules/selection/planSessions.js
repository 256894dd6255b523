import { recordAnswers } from '../history.js';
import { practiceKind } from '../pacing.js';
import { advanceInUnit } from '../progress/lessonPace.js';
import { currentPlace } from '../progress/place.js';
import { PASS_PERCENT, sumScores } from '../scores.js';
import { pickCheckProblems } from './checkProblems.js';
import { pickLessonProblems } from './lessonProblems.js';
import { pickReviewProblems } from './reviewProblems.js';

function describe({ progress }, kind, problems, lesson = {}) {
  return {
    kind,
    grade: progress.grade,
    unitId: progress.unitId,
    lessonId: null,
    endsUnit: false,
    ...lesson,
    problemIds: problems.map(({ id }) => id),
  };
}

const planReview = (state) => describe(state, 'review', pickReviewProblems(state));

/** The session that is due now. `state` is `{ course, progress, history, dailyThisWeek, random }`. */
export function planNextSession(state) {
  const { course, progress, dailyThisWeek } = state;
  if (progress.stage === 'check') return describe(state, 'unitCheck', pickCheckProblems(state));
  if (progress.stage === 'review') return planReview(state);
  return describe(state, practiceKind(dailyThisWeek), pickLessonProblems(state), {
    lessonId: progress.lessonId,
    endsUnit: progress.stage === 'lessons' && !currentPlace(course, progress).nextLesson,
  });
}

/** The state after a session, if the child scores as they have lately. No grade move is assumed. */
function likelyStateAfter(state, { kind, lessonId, problemIds }) {
  const { course, progress } = state;
  const answers = problemIds.map((problemId) => ({ problemId, isCorrect: true }));
  const history = recordAnswers(state.history, answers);
  if (kind === 'unitCheck') return { ...state, history };

  const score = progress.window.length
    ? sumScores(progress.window)
    : { correct: PASS_PERCENT, total: 100 };
  return {
    ...state,
    history,
    progress: advanceInUnit(progress, { course, history, kind, lessonId, problemIds, score }),
    dailyThisWeek: state.dailyThisWeek + (kind === 'daily' ? 1 : 0),
  };
}

function gateBetween(before, session) {
  if (!before) return null;
  // The review stays open when its check is abandoned, so an offline child has something to play.
  if (before.kind === 'unitCheck') return before.opensAfter;
  const goesFurther = session.kind === 'unitCheck' || session.lessonId !== before.lessonId;
  return goesFurther ? before.planId : null;
}

/**
 * The next two sessions, and beyond those the check that follows a unit's last session.
 * Each gets a `planId` from `newId`, and `opensAfter` when another must be completed first.
 */
export function planSessions(firstState, newId) {
  const sessions = [];
  let state = firstState;
  while (sessions.length < (sessions.some(({ endsUnit }) => endsUnit) ? 3 : 2)) {
    const before = sessions.at(-1);
    if (before) state = likelyStateAfter(state, before);
    const session = before?.kind === 'unitCheck' ? planReview(state) : planNextSession(state);
    sessions.push({ ...session, planId: newId(), opensAfter: gateBetween(before, session) });
  }
  return sessions;
}
