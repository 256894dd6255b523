import { isPassingScore } from './scores.js';

/**
 * The cached session that Start opens, or null when the device needs a new plan.
 * `played` is what this device has ended: `[{ planId, status, correct, total }]`.
 */
export function nextPlannedSession(sessions, played) {
  const completionOf = (planId) =>
    played.find((session) => session.planId === planId && session.status === 'completed');
  const isUntouched = ({ planId }) => !played.some((session) => session.planId === planId);

  const open = sessions.filter(
    (session) =>
      (!session.opensAfter || completionOf(session.opensAfter)) &&
      // An abandoned check comes back with new problems, which only the server has.
      (session.kind === 'unitCheck' ? isUntouched(session) : !completionOf(session.planId)),
  );
  const next = open.find(isUntouched) ?? open[0];
  if (!next) return null;

  const before = sessions[sessions.indexOf(next) - 1];
  if (before?.kind !== 'unitCheck') return next;
  const check = completionOf(before.planId);
  return check && !isPassingScore(check) ? next : { ...next, kind: 'daily' };
}
