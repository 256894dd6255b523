import { TZDate } from '@date-fns/tz';
import { mondayOf, toDay } from '@tenleaf/rules';

export const dayIn = (timeZone, time) => toDay(new TZDate(time, timeZone));

/** The sessions completed in the Monday–Sunday week of `day`. */
export async function readWeek({ database }, childId, day, transaction) {
  const start = mondayOf(day);
  const sessions = await database.query(
    `SELECT client_id AS "clientId", kind FROM sessions
     WHERE child_id = $childId AND status = 'completed' AND day BETWEEN $start AND $start::date + 6
     ORDER BY day, serial`,
    { childId, start },
    transaction,
  );
  return { start, sessions };
}

export const countDots = (week) => week.sessions.filter(({ kind }) => kind === 'daily').length;
