import { randomUUID } from 'node:crypto';

export const wrongAnswerTo = ({ choices, answer }) =>
  (choices ?? ['987', '789']).find((given) => given !== answer);

/**
 * The body of a session's upload. The first `correct` answers are right, unless `answer` gives each
 * problem's `{ given, ms }`. With fewer `answered` than problems, the session is abandoned.
 */
export function playedSession({ planId, problems }, options) {
  const { correct = problems.length, answered = problems.length, timeZone = 'UTC' } = options;
  const endedAt = new Date(options.endedAt).toISOString();
  const attempts = problems.slice(0, answered).map((problem, index) => ({
    clientId: randomUUID(),
    problemId: problem.id,
    given: index < correct ? problem.answer : wrongAnswerTo(problem),
    ms: 20_000,
    answeredAt: endedAt,
    ...options.answer?.(problem, index),
  }));
  const spentMs = attempts.reduce((sum, { ms }) => sum + ms, 0);
  const startedAt = new Date(Date.parse(endedAt) - spentMs).toISOString();
  const status = answered < problems.length ? 'abandoned' : 'completed';
  return { planId, timeZone, status, startedAt, endedAt, attempts };
}
