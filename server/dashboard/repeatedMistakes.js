import { ANSWER_COLUMNS, presentAnswer } from './answers.js';
import { NEWEST_FIRST } from './sessionLog.js';

const SESSIONS_SEARCHED = 20;
const LEAST_MATCHES = 3;
const RIGHT_ANSWERS_TO_FADE = 5;

const REPEATED_MISTAKES = `
  WITH answers AS (
    SELECT attempts.*, day, row_number() OVER (${NEWEST_FIRST}, position DESC) AS age
    FROM (SELECT id, day, serial FROM sessions WHERE child_id = $childId
          ${NEWEST_FIRST} LIMIT ${SESSIONS_SEARCHED}) sessions
    JOIN attempts ON session_id = sessions.id
  ), repeated AS (
    SELECT mistake, count(*)::int AS count, min(age) AS age, min(day) AS since
    FROM answers WHERE mistake IS NOT NULL GROUP BY mistake HAVING count(*) >= ${LEAST_MATCHES}
  )
  SELECT count, since, ${ANSWER_COLUMNS}, day
  FROM repeated JOIN answers attempts USING (mistake)
  WHERE (attempts.age = repeated.age OR $everyMatch) AND ${RIGHT_ANSWERS_TO_FADE} > (
    SELECT count(*) FROM answers later
    WHERE later.age < repeated.age AND later.is_correct
      AND (SELECT mistakes FROM problems WHERE id = later.problem_id)
        @> jsonb_build_array(jsonb_build_object('mistake', repeated.mistake)))
  ORDER BY count DESC, repeated.age, attempts.age`;

/**
 * The named mistakes that the child keeps making, commonest first, each with their latest answer
 * that matched, or with `everyMatch` all of them. A mistake fades once enough problems that invite
 * it have been answered right since.
 */
export async function listRepeatedMistakes({ query }, { everyMatch = false } = {}) {
  const byKey = new Map();
  for (const { count, since, ...row } of await query(REPEATED_MISTAKES, { everyMatch })) {
    const answer = presentAnswer(row);
    if (!answer.mistake) continue;
    if (!byKey.has(row.mistake))
      byKey.set(row.mistake, { ...answer.mistake, count, since, answers: [] });
    byKey.get(row.mistake).answers.push(answer);
  }
  return [...byKey.values()];
}
