import {
  applySession,
  mondayOf,
  moveUpIfFinished,
  planSessions,
  startProgress,
  tallyWeek,
} from '@tenleaf/rules';

/**
 * One child's practice, kept in memory and judged by the real rules: what the server keeps in
 * PostgreSQL. It serves the rules' own tests, the fake API and replays.
 */
export function createPracticeRecord({ course, schoolGrade, random, idPrefix = '' }) {
  const histories = new Map();
  const plans = new Map();
  const settledPlanIds = new Set();
  let lastId = 0;
  const newId = () => `${idPrefix}${(lastId += 1)}`;

  const record = {
    progress: startProgress(course, schoolGrade),
    sessions: [],
    adjustments: [],
    unitResults: [],

    historyOf: (unitId) => histories.get(unitId) ?? [],
    planned: (planId) => plans.get(planId),

    weekOf(day) {
      const start = mondayOf(day);
      const sessions = record.sessions
        .filter((session) => session.status === 'completed' && session.monday === start)
        .map(({ clientId, kind }) => ({ clientId, kind }));
      return { start, sessions };
    },

    /** What a plan request does before it plans: a finished grade's waiting move. */
    beginDay(day) {
      keep(moveUpIfFinished(record.progress, { course, day }));
    },

    plan(day) {
      record.beginDay(day);
      const { progress } = record;
      const history = record.historyOf(progress.unitId);
      const state = { course, progress, history, dailyThisWeek: dotsOn(day), random };
      const sessions = planSessions(state, newId);
      sessions.forEach((session) => plans.set(session.planId, session));
      return sessions;
    },

    /** `attempts` is `[{ problemId, isCorrect }]`. Gives what `applySession` gives, and `session`. */
    store(planned, { id = newId(), clientId = id, status = 'completed', day, attempts }) {
      const outcome = applySession({
        course,
        progress: record.progress,
        history: record.historyOf(planned.unitId),
        planned: {
          ...planned,
          isSettled: settledPlanIds.has(planned.planId),
          isUnlocked: !planned.opensAfter || settledPlanIds.has(planned.opensAfter),
        },
        session: { id, status, day, attempts },
        dailyThisWeek: dotsOn(day),
      });
      const { kind, correct, total } = outcome;
      const session = { id, clientId, kind, status, correct, total, day };
      record.sessions.push({ ...session, monday: mondayOf(day) });
      histories.set(planned.unitId, outcome.history);
      if (outcome.settlesPlan) settledPlanIds.add(planned.planId);
      if (outcome.unitResult) record.unitResults.push(outcome.unitResult);
      keep(outcome);
      return { ...outcome, session };
    },
  };

  const dotsOn = (day) => tallyWeek(record.weekOf(day), [], day).daily;

  function keep({ progress, adjustment }) {
    record.progress = progress;
    if (adjustment) record.adjustments.push(adjustment);
  }

  return record;
}
