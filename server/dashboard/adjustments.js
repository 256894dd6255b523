import { presentUnit } from './openReport.js';
import { presentSession, SESSION_COLUMNS } from './sessionLog.js';

const LATEST_ADJUSTMENTS = `
  SELECT id, from_grade AS "fromGrade", to_grade AS "toGrade", reason, at, day,
    finished_grade AS "finishedGrade", unit_id AS "unitId",
    (SELECT json_agg(cause ORDER BY array_position(session_ids, cause.id))
     FROM (SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ANY (session_ids)) cause) AS sessions
  FROM grade_adjustments
  WHERE child_id = $childId AND day < coalesce(
    (SELECT day FROM grade_adjustments WHERE id = $before AND child_id = $childId), 'infinity')
  ORDER BY day DESC LIMIT $limit`;

/** Grade moves, newest first, each with the sessions that caused it and the unit where it landed. */
export async function listAdjustments({ query, course }, { before = null, limit }) {
  const rows = await query(LATEST_ADJUSTMENTS, { before, limit });
  return rows.map(({ unitId, sessions, ...adjustment }) => ({
    ...adjustment,
    unit: presentUnit(course.unitById.get(unitId)),
    sessions: sessions.map(presentSession(course)),
  }));
}
