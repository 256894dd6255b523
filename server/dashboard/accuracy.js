import { mondayOf, shiftDay } from '@tenleaf/rules';

const ACCURACY_BY_PERIOD = `
  SELECT name, $today::date - last_ago AS "from",
    coalesce(sum(correct), 0)::int AS correct, coalesce(sum(total), 0)::int AS total
  FROM (VALUES ('last7Days', NULL, 6), ('previous7Days', 7, 13),
               ('last30Days', NULL, 29), ('previous30Days', 30, 59)) period (name, first_ago, last_ago)
  LEFT JOIN (SELECT * FROM sessions
             WHERE child_id = $childId AND status = 'completed' AND day >= $today::date - 59) recent
    ON int4range(first_ago, last_ago, '[]') @> $today::date - day
  GROUP BY name, last_ago`;

/**
 * Today and the days before it, and the period before that. The latest periods have no last day,
 * so that a session played tomorrow in Seoul counts for a parent who looks today in New York.
 */
export async function readAccuracy({ query }, today) {
  const periods = await query(ACCURACY_BY_PERIOD, { today });
  return Object.fromEntries(periods.map(({ name, ...period }) => [name, period]));
}

/** This week's completed sessions by kind, and the time spent, abandoned sessions included. */
export async function readPace({ query }, today) {
  const start = mondayOf(today);
  const kinds = await query(
    `SELECT kind, count(*) FILTER (WHERE status = 'completed')::int AS completed, sum(seconds)::float AS seconds
     FROM sessions WHERE child_id = $childId AND day BETWEEN $start AND $end GROUP BY kind`,
    { start, end: shiftDay(start, 6) },
  );
  const pace = { start, daily: 0, extra: 0, review: 0, unitCheck: 0, seconds: 0 };
  for (const { kind, completed, seconds } of kinds) {
    pace[kind] = completed;
    pace.seconds += seconds;
  }
  return pace;
}
