const PAGE_LENGTH = 20;
const MOST_CHART_POINTS = 2000;

export const SESSION_COLUMNS = `sessions.id, kind, status, sessions.day, grade, correct, total, seconds,
  sessions.unit_id AS "unitId", lesson_id AS "lessonId",
  (SELECT passed FROM unit_results WHERE kind = 'unitCheck' AND session_id = sessions.id)`;

// Within a day the queue gives the order, since a device's clock may be wrong.
export const NEWEST_FIRST = 'ORDER BY sessions.day DESC, sessions.serial DESC';

export const presentSession =
  (course) =>
  ({ unitId, lessonId, ...session }) => ({
    ...session,
    title: (course.lessonById.get(lessonId) ?? course.unitById.get(unitId)).title,
  });

const FILTERS = {
  ids: 'id = ANY ($ids)',
  status: 'status = $status',
  from: 'day >= $from',
  unitId: 'unit_id = $unitId',
  lessonId: `unit_id = (SELECT unit_id FROM lessons WHERE id = $lessonId) AND $lessonId IN (
    SELECT (SELECT lesson_id FROM problems WHERE id = problem_id) FROM attempts WHERE session_id = sessions.id)`,
  before:
    '(day, serial) < (SELECT day, serial FROM sessions WHERE id = $before AND child_id = $childId)',
};

/** A child's latest sessions that pass each of the `FILTERS` given. */
export async function listSessions({ query, course }, { limit, ...filters }) {
  const conditions = Object.keys(FILTERS)
    .filter((name) => filters[name] !== undefined)
    .map((name) => `AND ${FILTERS[name]}`);
  const rows = await query(
    `SELECT ${SESSION_COLUMNS} FROM sessions
     WHERE child_id = $childId ${conditions.join(' ')} ${NEWEST_FIRST} LIMIT $limit`,
    { ...filters, limit },
  );
  return rows.map(presentSession(course));
}

/** One page of what `list(limit)` gives. `next` is the `before` that gets the page after it. */
export async function readPage(list) {
  const rows = await list(PAGE_LENGTH + 1);
  const items = rows.slice(0, PAGE_LENGTH);
  return { items, next: rows.length > PAGE_LENGTH ? items.at(-1).id : null };
}

/** Completed sessions, oldest first. `move` is the grade move that followed one. */
export async function readChart(report, from) {
  const sessions = await listSessions(report, {
    status: 'completed',
    from,
    limit: MOST_CHART_POINTS,
  });
  const moves = await report.query(
    `SELECT coalesce(session_id, session_ids[1]) AS id, from_grade AS "fromGrade", to_grade AS "toGrade"
     FROM grade_adjustments WHERE child_id = $childId AND day >= $firstDay`,
    { firstDay: sessions.at(-1)?.day ?? null },
  );
  const moveAfter = new Map(moves.map(({ id, ...move }) => [id, move]));
  return sessions.reverse().map((session) => ({ ...session, move: moveAfter.get(session.id) }));
}
