import { sumScores, toDay } from '@tenleaf/rules';
import { createPracticeRecord } from '../rules/practiceRecord.js';

/** The servers plan with this too, so a replay must choose the very same problems. */
export const steadyRandom = () => 0.5;

const statusOf = ({ attempts, length }) => (attempts.length < length ? 'abandoned' : 'completed');

const describePlanned = ({ kind, unitId, lessonId, problemIds }) => ({
  kind,
  unitId,
  lessonId,
  problemIds,
});

/**
 * What the server should hold for a child, in the shape that `readStoredChild` gives. Only the ids
 * and the order of `events` come from the server. Answers, marks and days come from the ledger.
 */
export function replayChild({ course, child, events, ledger }) {
  const { schoolGrade } = child;
  const record = createPracticeRecord({ course, schoolGrade, random: steadyRandom });
  const plannedById = new Map();
  const plans = [];
  const histories = {};

  for (const { planIds, issuedAt, sessionId, clientId } of events) {
    if (planIds) {
      const sessions = record.plan(toDay(issuedAt));
      sessions.forEach((planned, index) => plannedById.set(planIds[index], planned));
      plans.push(...sessions.map(describePlanned));
      continue;
    }
    const played = ledger.sessions.get(clientId);
    const planned = plannedById.get(played?.planId);
    if (!planned) continue;
    record.store(planned, { ...played, id: sessionId, status: statusOf(played) });
    histories[planned.unitId] = record.historyOf(planned.unitId);
  }

  const { progress, sessions, adjustments, unitResults } = record;
  return {
    progress,
    place: { grade: progress.grade, unitId: progress.unitId },
    plans,
    sessions: sessions.map(({ monday, ...session }) => session),
    adjustments,
    unitResults,
    histories,
    tally: sumScores(sessions.filter(({ status }) => status === 'completed')),
  };
}
