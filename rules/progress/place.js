import { unitsOfGrade } from '../course.js';
import { FIRST_LADDER } from './ladder.js';

/**
 * Puts the child in a unit with nothing due. `stage` then runs `lessons` → `check`, and after a
 * fail `review` → `check`. It is `passed` while a finished grade waits for tomorrow's move.
 */
export function enterUnit(progress, unit, lessonId = unit.lessons[0].id) {
  return {
    ...progress,
    grade: unit.grade,
    unitId: unit.id,
    lessonId,
    isLessonAttempted: false,
    stage: 'lessons',
    reviewsOwed: 0,
    missedProblemIds: [],
    failedChecks: 0,
    passingSessionId: null,
  };
}

/** Everything that the rules remember about a child, apart from each unit's answer history. */
export function startProgress(course, schoolGrade) {
  const blank = {
    sessionsPlayed: 0,
    ladder: FIRST_LADDER,
    window: [],
    lastMoveDay: null,
    passedUnitIds: [],
    placeLeftByGrade: {},
    topGradeScoreByUnit: {},
  };
  return enterUnit(blank, unitsOfGrade(course, schoolGrade)[0]);
}

export const isCheckOrReviewDue = ({ stage }) => stage === 'check' || stage === 'review';

export const firstNotPassed = (progress, units) =>
  units.find((unit) => !progress.passedUnitIds.includes(unit.id));

export function currentPlace(course, { unitId, lessonId }) {
  const unit = course.unitById.get(unitId);
  const lessonIndex = unit.lessons.findIndex(({ id }) => id === lessonId);
  return {
    unit,
    lesson: unit.lessons[lessonIndex],
    lessonNumber: lessonIndex + 1,
    nextLesson: unit.lessons[lessonIndex + 1] ?? null,
  };
}
