import { holdSessionTimes, markAnswer, presentSessions, slotStatus } from '@tenleaf/rules';
import { addMonths } from 'date-fns/addMonths';
import seedrandom from 'seedrandom';
import { createPracticeRecord } from '../rules/practiceRecord.js';

const dayIn = (timeZone, date) => date.toLocaleDateString('sv-SE', { timeZone });

/** One child of the fake API. Tests read its `record` and `attempts`, and may change its `slot`. */
export function createFakeChild({ id, profile, course, now }) {
  const { schoolGrade = 3 } = profile;
  const record = createPracticeRecord({
    course,
    schoolGrade,
    random: seedrandom(id),
    idPrefix: `${id}-`,
  });
  const issueTimes = new Map();
  const replies = new Map();
  let current = null;

  const child = {
    id,
    record,
    attempts: [],
    slot: { expiresAt: addMonths(now(), 1).toISOString(), skipsGrace: false },

    present: () => ({
      id,
      avatarKey: 'hexagon',
      ...profile,
      slot: { ...child.slot, status: slotStatus(child.slot, now()) },
    }),

    plan(timeZone) {
      const day = dayIn(timeZone, now());
      if (current?.day !== day) {
        current = { day, sessions: presentSessions(course, record.plan(day)) };
        current.sessions.forEach(({ planId }) => issueTimes.set(planId, now()));
      }
      return { ...current, week: record.weekOf(day) };
    },

    store(clientId, upload) {
      if (replies.has(clientId)) return replies.get(clientId);
      const { planId, status, timeZone } = upload;
      const { endedAt } = holdSessionTimes(upload, {
        issuedAt: issueTimes.get(planId),
        arrivedAt: now(),
      });
      const day = dayIn(timeZone, endedAt);
      const attempts = upload.attempts
        .filter(({ skipped }) => !skipped)
        .map((attempt) => {
          const mark = markAnswer(course.problemById.get(attempt.problemId), attempt.given);
          return { ...attempt, isCorrect: mark === 'correct' };
        });

      const { session, unitResult, adjustment } = record.store(record.planned(planId), {
        clientId,
        status,
        day,
        attempts,
      });
      child.attempts.push(...attempts);
      current = null;
      replies.set(clientId, { session, unitResult, adjustment, week: record.weekOf(day) });
      return replies.get(clientId);
    },
  };
  return child;
}
