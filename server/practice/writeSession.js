import { randomUUID } from 'node:crypto';
import { saveProgress } from './saveProgress.js';

// One statement, since a round trip costs the server more than any of the three costs the database.
const SUM_UP_SESSION = `
  WITH settled AS (
    UPDATE planned_sessions SET is_settled = true WHERE id = $planId AND $settlesPlan
  ), remembered AS (
    INSERT INTO unit_histories (child_id, unit_id, answers) VALUES ($childId, $unitId, $history)
    ON CONFLICT (child_id, unit_id) DO UPDATE SET answers = excluded.answers
  )
  INSERT INTO lesson_tallies AS tally (child_id, lesson_id, correct, total)
  SELECT $childId, lesson_id, count(*) FILTER (WHERE is_correct), count(*)
  FROM attempts JOIN problems ON problems.id = problem_id
  WHERE session_id = $id AND NOT skipped AND $status = 'completed'
  GROUP BY lesson_id
  ON CONFLICT (child_id, lesson_id) DO UPDATE
  SET correct = tally.correct + excluded.correct, total = tally.total + excluded.total`;

/** Writes a marked session, and all that the rules' `outcome` says it changes. */
export async function writeSession(context, { child, session, attempts, outcome }, transaction) {
  const { models, query, insertMany } = context.database;
  const { id: sessionId, childId, endedAt: at } = session;
  const { history, settlesPlan, unitResult } = outcome;

  await insertMany(models.Session, [session], transaction);
  await insertMany(
    models.Attempt,
    attempts.map((attempt) => ({ ...attempt, id: randomUUID(), sessionId })),
    transaction,
  );
  const summary = { ...session, settlesPlan, history: JSON.stringify(history) };
  await query(SUM_UP_SESSION, summary, transaction);
  if (unitResult) {
    await models.UnitResult.create({ ...unitResult, childId, sessionId, at }, { transaction });
  }
  await saveProgress(context, child, { ...outcome, plan: null, sessionId, at }, transaction);
}
