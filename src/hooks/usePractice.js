import { begunSession, mayPractice, nextInPlan, weekOf } from '@/services/sync/practiceState';
import { useFamily } from './useSync';

/** Where one child stands on this device, with the `session` that `clientId` names. */
export function usePractice({ childId, clientId }) {
  const family = useFamily();
  const now = new Date();
  const child = family.children?.find(({ id }) => id === childId);
  const begun = begunSession(family, childId);

  return {
    child,
    begun,
    session: family.sessions.find((session) => session.clientId === clientId),
    next: begun?.planned ?? nextInPlan(family, childId),
    week: weekOf(family, childId, now),
    isAllowed: Boolean(child) && mayPractice(child, now),
  };
}
