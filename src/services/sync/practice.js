import { markAnswer } from '@tenleaf/rules';
import { waitAtMost } from '../../utils/waitAtMost.js';
import {
  begunSession,
  isBegun,
  isPlanFresh,
  mayPractice,
  nextInPlan,
  todayOf,
} from './practiceState.js';

const PLAN_WAIT_MS = 2_000;

/** A session's life on the device, which is the same online and offline. */
export function createPractice({ store, clock, newId, catchUp, onEnded }) {
  const { addSession, changeSession } = store.getState();
  const find = (clientId) =>
    store.getState().sessions.find((session) => session.clientId === clientId);
  const timeNow = () => clock.now().toISOString();
  const today = (childId) => todayOf(store.getState(), childId, clock.now());
  const hereAndNow = (childId) => ({ day: today(childId), timeZone: clock.timeZone() });
  let onScreenId = null;

  /** Ends what was left open on an earlier day, as of its last answer. */
  function abandonOldSessions() {
    for (const session of store.getState().sessions.filter(isBegun)) {
      if (session.clientId === onScreenId || session.day === today(session.childId)) continue;
      const endedAt = session.attempts.at(-1)?.answeredAt ?? session.startedAt;
      changeSession(session.clientId, { status: 'abandoned', endedAt }).then(onEnded);
    }
  }

  function begin(childId) {
    const planned = nextInPlan(store.getState(), childId);
    if (!planned) return null;
    const session = {
      clientId: newId(),
      childId,
      planned,
      status: 'inProgress',
      startedAt: timeNow(),
      attempts: [],
      ...hereAndNow(childId),
    };
    addSession(session);
    return session;
  }

  return {
    abandonOldSessions,

    /** Today's begun session, else a new one from the freshest plan at hand, else null. */
    async startSession(childId) {
      abandonOldSessions();
      const before = store.getState();
      if (!begunSession(before, childId) && !isPlanFresh(before, childId, clock.now())) {
        await waitAtMost(PLAN_WAIT_MS, catchUp(childId));
      }
      const child = store.getState().children?.find(({ id }) => id === childId);
      if (!child || !mayPractice(child, clock.now())) return null;
      return begunSession(store.getState(), childId) ?? begin(childId);
    },

    /** Lets a session that is being played run past midnight. Returns its undoing. */
    keepOpen(clientId) {
      onScreenId = clientId;
      return () => {
        if (onScreenId === clientId) onScreenId = null;
      };
    },

    /** Stores `{ problemId, given, ms, skipped? }`, once. The last answer completes the session. */
    async saveAnswer(clientId, answer) {
      const session = find(clientId);
      if (!session || !isBegun(session)) return;
      const { problems } = session.planned;
      const problem = problems[session.attempts.length];
      if (problem.id !== answer.problemId) return;

      const answeredAt = timeNow();
      const isCorrect = markAnswer(problem, answer.given) === 'correct';
      const attempts = [
        ...session.attempts,
        { ...answer, clientId: newId(), answeredAt, isCorrect },
      ];
      const ending = attempts.length === problems.length && {
        status: 'completed',
        endedAt: answeredAt,
      };
      await changeSession(clientId, { attempts, ...hereAndNow(session.childId), ...ending });
      if (ending) onEnded();
    },

    async abandonSession(clientId) {
      const session = find(clientId);
      if (!session || !isBegun(session)) return;
      await changeSession(clientId, {
        status: 'abandoned',
        endedAt: timeNow(),
        ...hereAndNow(session.childId),
      });
      onEnded();
    },
  };
}
