import { readHistory } from '../history.js';
import { isLowScore, isPassingScore } from '../scores.js';
import { climbLadder } from './ladder.js';
import { currentPlace } from './place.js';

const LEAST_FORM_TO_MOVE_ON = 75;
const FEWEST_UNSEEN_WORTH_STAYING_FOR = 4;

function isLessonDone(lesson, { ladder, history, score }) {
  // One good session on eased problems would send a child to the check unready.
  if (isPassingScore(score) && ladder.form >= LEAST_FORM_TO_MOVE_ON) return true;

  // A struggling child leaves with the easy problems, so that a move down is judged on easy ones.
  const difficulty = isLowScore(score) ? 1 : 2;
  const { isUnseen } = readHistory(history);
  const unseen = lesson.problems.filter((one) => one.difficulty === difficulty && isUnseen(one));
  return unseen.length < FEWEST_UNSEEN_WORTH_STAYING_FOR;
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
  return isLessonDone(lesson, { ladder: progress.ladder, history, score })
    ? { ...progress, lessonId: nextLesson.id, isLessonAttempted: false }
    : { ...progress, isLessonAttempted: true };
}

/** Moves the ladder, the lesson and the reviews owed on by one completed session in the unit. */
export function advanceInUnit(progress, { course, history, kind, lessonId, problemIds, score }) {
  // A problem that has since been retired is taken as middling.
  const difficulties = problemIds.map((id) => course.problemById.get(id)?.difficulty ?? 2);
  const climbed = { ...progress, ladder: climbLadder(progress.ladder, score, difficulties) };
  if (kind === 'review') {
    const reviewsOwed = progress.reviewsOwed - 1;
    return { ...climbed, reviewsOwed, stage: reviewsOwed ? 'review' : 'check' };
  }
  if (progress.stage !== 'lessons') return climbed;
  return paceLessons(climbed, { course, history, lessonId, score });
}
