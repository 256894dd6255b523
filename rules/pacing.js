import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const WEEKLY_TARGET = 3;

/** A date's calendar day in its own time zone, as `YYYY-MM-DD`. Such days sort as text. */
export const toDay = (date) => lightFormat(date, 'yyyy-MM-dd');

export const shiftDay = (day, days) => toDay(addDays(parseISO(day), days));

export const mondayOf = (day) => toDay(startOfISOWeek(parseISO(day)));

export const practiceKind = (dailyThisWeek) => (dailyThisWeek < WEEKLY_TARGET ? 'daily' : 'extra');

/**
 * Counts this week's completed sessions by kind: those in the server's `week`, which may be missing
 * or out of date, and those that the device has not sent. One that is in both counts once.
 */
export function tallyWeek(week, unsentSessions, today) {
  const monday = mondayOf(today);
  const stored = week?.start === monday ? week.sessions : [];
  const unsent = unsentSessions.filter(
    ({ clientId, status, day }) =>
      status === 'completed' &&
      mondayOf(day) === monday &&
      !stored.some((session) => session.clientId === clientId),
  );

  const tally = { daily: 0, extra: 0, review: 0, unitCheck: 0 };
  for (const { kind } of [...stored, ...unsent]) {
    tally[kind === 'daily' || kind === 'extra' ? practiceKind(tally.daily) : kind] += 1;
  }
  return tally;
}
