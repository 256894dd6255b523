import { HIGHEST_GRADE, LOWEST_GRADE, WINDOW_LENGTH, windowRun } from '@tenleaf/rules';
import { NEWEST_FIRST } from './sessionLog.js';

const SESSIONS_WATCHED = 8;
const MANY_ABANDONED = 3;
const GUESS_UNDER_MS = 2000;
const MANY_GUESSES = 6;
const MANY_FAILED_CHECKS = 2;

const HABITS = `
  SELECT count(*)::int AS sessions, min(day) AS since,
    count(*) FILTER (WHERE status = 'abandoned')::int AS abandoned,
    sum((SELECT count(*) FROM attempts
         WHERE session_id = sessions.id AND NOT is_correct AND NOT skipped AND ms < ${GUESS_UNDER_MS}))::int AS guesses
  FROM (SELECT id, day, status FROM sessions WHERE child_id = $childId
        ${NEWEST_FIRST} LIMIT ${SESSIONS_WATCHED}) sessions`;

/** What a parent should know beyond the scores, as `[{ type, count?, sessions?, since? }]`. */
export async function listSignals({ query, child: { progress } }) {
  const [{ abandoned, guesses, ...watched }] = await query(HABITS);
  const run = windowRun(progress.window);
  const isHeldAt = (grade, direction) =>
    progress.grade === grade && run.direction === direction && run.length === WINDOW_LENGTH;

  return [
    progress.failedChecks >= MANY_FAILED_CHECKS && {
      type: 'failedChecks',
      count: progress.failedChecks,
    },
    isHeldAt(LOWEST_GRADE, 'down') && { type: 'strugglingAtLowestGrade' },
    isHeldAt(HIGHEST_GRADE, 'up') && { type: 'beyondHighestGrade' },
    abandoned >= MANY_ABANDONED && { type: 'oftenAbandons', count: abandoned, ...watched },
    guesses >= MANY_GUESSES && { type: 'guessing', count: guesses, ...watched },
  ].filter(Boolean);
}
