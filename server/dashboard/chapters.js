import { sumScores } from '@tenleaf/rules';
import { ApiError } from '../http/errors.js';
import { ANSWER_COLUMNS, presentAnswer } from './answers.js';
import { presentUnit } from './openReport.js';
import { NEWEST_FIRST } from './sessionLog.js';

// Fewer answers than two sessions' say little about a chapter.
const ENOUGH_ANSWERS = 20;
const LATEST_MISSES = 8;

/** Each chapter's accuracy over all completed sessions, weakest first. */
export const listChapters = ({ query }) =>
  query(
    `SELECT chapter, sum(correct)::int AS correct, sum(total)::int AS total,
       sum(total) < ${ENOUGH_ANSWERS} AS "isThin"
     FROM lesson_tallies JOIN lessons ON lessons.id = lesson_id JOIN units ON units.id = unit_id
     WHERE child_id = $childId
     GROUP BY chapter ORDER BY sum(correct)::numeric / sum(total), sum(total) DESC, chapter`,
  );

const LATEST_MISSES_IN_UNITS = `
  SELECT ${ANSWER_COLUMNS}, day
  FROM unnest($unitIds::uuid[]) unit (id),
  LATERAL (SELECT id, day, serial FROM sessions
           WHERE child_id = $childId AND unit_id = unit.id AND status = 'completed' AND correct < total
           ${NEWEST_FIRST} LIMIT ${LATEST_MISSES}) sessions
  JOIN attempts ON session_id = sessions.id AND NOT is_correct AND NOT skipped
  ${NEWEST_FIRST}, position DESC LIMIT ${LATEST_MISSES}`;

/** The units and lessons of a chapter that the child has practiced, and their latest misses. */
export async function readChapter({ query, course }, chapter) {
  const ofChapter = course.units.filter((unit) => unit.chapter === chapter);
  if (!ofChapter.length) throw new ApiError('notFound');
  const [tallies, misses] = await Promise.all([
    query('SELECT lesson_id AS id, correct, total FROM lesson_tallies WHERE child_id = $childId'),
    query(LATEST_MISSES_IN_UNITS, { unitIds: ofChapter.map(({ id }) => id) }),
  ]);

  const tallyOf = new Map(tallies.map((tally) => [tally.id, tally]));
  const units = ofChapter
    .map((unit) => {
      const lessons = unit.lessons.map(({ id, title }) => ({
        id,
        title,
        correct: 0,
        total: 0,
        ...tallyOf.get(id),
      }));
      return { ...presentUnit(unit), ...sumScores(lessons), lessons };
    })
    .filter(({ total }) => total > 0);
  return { chapter, ...sumScores(units), units, misses: misses.map(presentAnswer) };
}
