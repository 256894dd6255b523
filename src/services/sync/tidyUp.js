import { shiftDay, toDay } from '@tenleaf/rules';
import { isInPlan } from './practiceState.js';

const PURGE_DAYS = 30;

/** Drops what the device no longer needs. Work that the server has not decided on is never dropped. */
export function tidyUp({ children, plans, sessions, removeSession, removePractice }, now) {
  // Until the plan is replaced, a stored session is the proof that its part was played.
  const spent = sessions.filter(
    (session) => session.receipt && !isInPlan(plans[session.childId], session),
  );

  const oldestKept = shiftDay(toDay(now), -PURGE_DAYS);
  const kept = sessions.filter(
    ({ receipt, refusal, day }) => !receipt && !(refusal && day < oldestKept),
  );
  const isGone = (childId) =>
    !children.some(({ id }) => id === childId) &&
    !kept.some((session) => session.childId === childId);

  return Promise.all([
    ...spent.map(({ clientId }) => removeSession(clientId)),
    ...(children ? Object.keys(plans).filter(isGone).map(removePractice) : []),
  ]);
}
