import {
  HIGH_PERCENT,
  HIGHEST_GRADE,
  isCheckOrReviewDue,
  LOW_PERCENT,
  LOWEST_GRADE,
  WINDOW_LENGTH,
  windowRun,
} from '@tenleaf/rules';
import { countOf } from '@/utils/plural';
import { countText, dateText, listText } from './figures';

export const GRADE_RULE = `Three sessions in a row at ${HIGH_PERCENT}% or more move the grade up, and three at ${LOW_PERCENT}% or less move it down.`;

const REASONS = { highAccuracy: 'high accuracy', struggling: 'struggling' };

export const isMoveUp = ({ fromGrade, toGrade }) => toGrade > fromGrade;

export const moveTitle = ({ fromGrade, toGrade, reason }) =>
  `${fromGrade}→${toGrade}, ${REASONS[reason]}`;

function scoresText(sessions) {
  const [{ total }] = sessions;
  return sessions.every((session) => session.total === total)
    ? `${listText(sessions.map(({ correct }) => correct))} of ${total}`
    : listText(sessions.map(countText));
}

export const moveCause = ({ finishedGrade, fromGrade, sessions }) =>
  finishedGrade ? `finished grade ${fromGrade}` : `after ${scoresText(sessions)}`;

export function moveStory(adjustment, nickname) {
  const { finishedGrade, fromGrade, toGrade, sessions } = adjustment;
  if (finishedGrade) {
    return `${nickname} finished grade ${fromGrade} with ${scoresText(sessions)} in a unit check, so practice went on to grade ${toGrade}.`;
  }
  const scored = `${nickname} scored ${scoresText(sessions)}`;
  return isMoveUp(adjustment)
    ? `${scored} in grade ${fromGrade}, so practice moved up to grade ${toGrade}. Scores often dip for a while after a move up.`
    : `${scored} in grade ${fromGrade}, so practice went back to the grade ${toGrade} unit that this work builds on. Children never see a grade, and are not told of a move down.`;
}

export function schoolComparison({ recommendedGrade, schoolGrade }) {
  const lead = recommendedGrade - schoolGrade;
  if (!lead) return { title: 'At school level', tone: 'mint' };
  return lead > 0
    ? { title: `Above school grade ${schoolGrade}`, tone: 'sky' }
    : { title: `Below school grade ${schoolGrade}`, tone: 'amber' };
}

export function whyThisGrade({ adjustments: [latest], today }) {
  if (!latest) return 'Practice started at this grade.';
  const moved = `Moved ${isMoveUp(latest) ? 'up' : 'down'} on ${dateText(latest.day, today)}`;
  return `${moved}${latest.finishedGrade ? ':' : ','} ${moveCause(latest)}.`;
}

export function whatComesNext({ stage, reviewsOwed, currentLesson, recommendedGrade }) {
  if (stage === 'check') return 'The unit check';
  if (stage === 'review')
    return `${reviewsOwed === 1 ? 'One more review' : 'Two reviews'}, then the check again`;
  if (stage === 'passed') return `Grade ${recommendedGrade + 1}, from the next day of practice`;
  const isLast = currentLesson.number === currentLesson.of;
  return isLast ? `${currentLesson.title}, then the unit check` : currentLesson.title;
}

export function whereTheMoveStands(dashboard) {
  const { window, recommendedGrade: grade, hasMovedToday } = dashboard;
  const { direction, length } = windowRun(window);
  if (!window.length) return `Counting starts with the next session at grade ${grade}.`;
  if (!direction) return `No move is near: grade ${grade} fits for now.`;

  const isUp = direction === 'up';
  if (grade === (isUp ? HIGHEST_GRADE : LOWEST_GRADE)) {
    return `Grade ${grade} is the ${isUp ? 'highest' : 'lowest'}, so the problems get ${isUp ? 'harder' : 'easier'} instead.`;
  }
  const sessions = countOf(Math.max(WINDOW_LENGTH - length, 1), 'more session');
  const move = isUp
    ? `${sessions} at ${HIGH_PERCENT}% or more would bring grade ${grade + 1}`
    : `${sessions} at ${LOW_PERCENT}% or less would bring grade ${grade - 1}`;
  if (isUp && isCheckOrReviewDue(dashboard))
    return `${move}, but only after the unit check is passed.`;
  return hasMovedToday ? `${move}, from tomorrow: the grade moves once a day at most.` : `${move}.`;
}
