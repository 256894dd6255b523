// What follows from the family store's state. A session in it is
// { clientId, childId, planned, status, day, timeZone, startedAt, endedAt, attempts, receipt, refusal }.
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { isSlotLive, nextPlannedSession, shiftDay, tallyWeek, toDay } from '@tenleaf/rules';

export const isBegun = ({ status }) => status === 'inProgress';

export const isWaiting = (session) => !isBegun(session) && !session.receipt && !session.refusal;

/** A session's day, kind and score: the server's once it has answered, until then the device's. */
export const resultOf = ({ clientId, planned, status, day, attempts, receipt }) => ({
  clientId,
  planId: planned.planId,
  status,
  day,
  kind: planned.kind,
  correct: attempts.filter((attempt) => attempt.isCorrect).length,
  total: attempts.filter((attempt) => !attempt.skipped).length,
  ...receipt?.session,
});

export const missesOf = ({ planned, attempts }) =>
  attempts.flatMap(({ given, isCorrect, skipped }, index) =>
    isCorrect || skipped ? [] : { given, problem: planned.problems[index] },
  );

const countedSessions = ({ sessions }, childId) =>
  sessions.filter((session) => session.childId === childId && !session.refusal);

export const begunSession = (state, childId) => countedSessions(state, childId).find(isBegun);

export const nextInPlan = (state, childId) =>
  nextPlannedSession(
    state.plans[childId]?.sessions ?? [],
    countedSessions(state, childId).map(resultOf),
  );

export const isInPlan = (plan, { planned }) =>
  plan?.sessions.some(({ planId, opensAfter }) => [planId, opensAfter].includes(planned.planId));

/** Today, corrected if the last plan showed the device's date to be wrong. */
export function todayOf({ plans }, childId, now) {
  const plan = plans[childId];
  const daysOff = plan ? differenceInCalendarDays(parseISO(plan.day), parseISO(plan.fetchedOn)) : 0;
  // Around midnight even good clocks differ by a day.
  return shiftDay(toDay(now), Math.abs(daysOff) > 1 ? daysOff : 0);
}

/** The server plans afresh each day, and after each session. */
export function isPlanFresh(state, childId, now) {
  const plan = state.plans[childId];
  const isUsed = countedSessions(state, childId).some((session) => isInPlan(plan, session));
  return plan?.fetchedOn === toDay(now) && !isUsed;
}

export const weekOf = (state, childId, now) =>
  tallyWeek(
    state.plans[childId]?.week,
    countedSessions(state, childId).map(resultOf),
    todayOf(state, childId, now),
  );

/** Offline a slot ends by the device's clock, unless the server has already contradicted that clock. */
export const mayPractice = ({ slot, fetchedAt }, now) =>
  slot.status !== 'expired' && (isSlotLive(slot, now) || !isSlotLive(slot, new Date(fetchedAt)));
