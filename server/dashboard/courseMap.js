import { presentUnit } from './openReport.js';

const PRACTICED_UNITS = `
  SELECT unit_id AS "unitId", to_json(pass) AS pass
  FROM unit_histories history
  LEFT JOIN LATERAL (
    SELECT session_id AS "sessionId", correct, total, day
    FROM unit_results result JOIN sessions ON sessions.id = session_id
    WHERE result.child_id = history.child_id AND result.unit_id = history.unit_id AND passed
    ORDER BY at DESC, serial DESC LIMIT 1) pass ON true
  WHERE child_id = $childId AND answers <> '[]'`;

/** Every unit, as `current`, `passed` (with its latest `pass`), `begun` or `notPracticed`. */
export async function readCourseMap({ query, course, child: { progress } }) {
  const passOf = new Map((await query(PRACTICED_UNITS)).map(({ unitId, pass }) => [unitId, pass]));

  function standingIn({ id }) {
    if (id === progress.unitId) return { status: 'current' };
    if (progress.passedUnitIds.includes(id)) return { status: 'passed', pass: passOf.get(id) };
    return { status: passOf.has(id) ? 'begun' : 'notPracticed' };
  }
  return { units: course.units.map((unit) => ({ ...presentUnit(unit), ...standingIn(unit) })) };
}
