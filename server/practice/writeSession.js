import { saveProgress } from './saveProgress.js';

const ADD_TO_LESSON_TALLIES = `
  INSERT INTO lesson_tallies AS tally (child_id, lesson_id, correct, total)
  SELECT $childId, lesson_id, count(*) FILTER (WHERE is_correct), count(*)
  FROM attempts JOIN problems ON problems.id = problem_id
  WHERE session_id = $sessionId AND NOT skipped
  GROUP BY lesson_id
  ON CONFLICT (child_id, lesson_id) DO UPDATE
  SET correct = tally.correct + excluded.correct, total = tally.total + excluded.total`;

/** Writes a marked session, and all that the rules' `outcome` says it changes. */
export async function writeSession(context, { child, session, attempts, outcome }, transaction) {
  const { models, query } = context.database;
  const { id: sessionId, childId, unitId, planId, endedAt: at } = session;
  const options = { transaction, returning: false };

  await models.Session.create(session, options);
  await models.Attempt.bulkCreate(
    attempts.map((attempt) => ({ ...attempt, sessionId })),
    options,
  );
  await models.UnitHistory.upsert({ childId, unitId, answers: outcome.history }, options);
  if (session.status === 'completed') {
    await query(ADD_TO_LESSON_TALLIES, { childId, sessionId }, transaction);
  }
  if (outcome.settlesPlan) {
    await models.PlannedSession.update({ isSettled: true }, { where: { id: planId }, ...options });
  }
  if (outcome.unitResult) {
    await models.UnitResult.create({ ...outcome.unitResult, childId, sessionId, at }, options);
  }
  await saveProgress(context, child, { ...outcome, plan: null, sessionId, at }, transaction);
}
