import { readHistory } from '../history.js';
import { isPassingScore } from '../scores.js';
import { climbLadder, usualDifficultyAt } from './ladder.js';
import { currentPlace } from './place.js';

function isLessonUsedUp(lesson, ladder, history) {
  const { isUnseen } = readHistory(history);
  const difficulty = usualDifficultyAt(ladder);
  return !lesson.problems.some((problem) => problem.difficulty === difficulty && isUnseen(problem));
}

function paceLessons(progress, { course, history, lessonId, score }) {
  const { unit, lesson, nextLesson } = currentPlace(course, progress);
  const isCurrent = lessonId === lesson.id;
  // Offline, the last lesson can be played straight after a weak session in the one before it.
  const leavesNoGap = isCurrent || (lessonId === nextLesson?.id && progress.isLessonAttempted);

  if (lessonId === unit.lessons.at(-1).id && leavesNoGap) {
    return { ...progress, lessonId, isLessonAttempted: true, stage: 'check' };
  }
  if (!isCurrent) return progress;
  return isPassingScore(score) || isLessonUsedUp(lesson, progress.ladder, history)
    ? { ...progress, lessonId: nextLesson.id, isLessonAttempted: false }
    : { ...progress, isLessonAttempted: true };
}

/** Moves the ladder, the lesson and the reviews owed on by one completed session in the unit. */
export function advanceInUnit(progress, { course, history, kind, lessonId, score }) {
  const climbed = { ...progress, ladder: climbLadder(progress.ladder, score) };
  if (kind === 'review') {
    const reviewsOwed = progress.reviewsOwed - 1;
    return { ...climbed, reviewsOwed, stage: reviewsOwed ? 'review' : 'check' };
  }
  if (progress.stage !== 'lessons') return climbed;
  return paceLessons(climbed, { course, history, lessonId, score });
}
