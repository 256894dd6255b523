import { isWaiting, resultOf } from '@/services/sync/practiceState';
import { useFamily } from './useSync';

const summarize = (session) => ({
  ...resultOf(session),
  title: session.planned.title,
  endedAt: session.endedAt,
  refusal: session.refusal ?? null,
});

/** A child's sessions that are still to be sent, and those that the server refused. */
export function useUnsentSessions(childId) {
  const sessions = useFamily((family) => family.sessions).filter(
    (session) => session.childId === childId,
  );
  return {
    waiting: sessions.filter(isWaiting).map(summarize),
    refused: sessions.filter((session) => session.refusal).map(summarize),
  };
}
