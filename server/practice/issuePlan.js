import { randomUUID } from 'node:crypto';
import { isSlotLive, moveUpIfFinished, planSessions, presentSessions } from '@tenleaf/rules';
import { findChild } from '../children/findChild.js';
import { ApiError } from '../http/errors.js';
import { countDots, dayIn, readWeek } from './calendar.js';
import { saveProgress } from './saveProgress.js';

const isStillGood = (plan, { course, day }) =>
  plan?.day === day &&
  plan.sessions.every(({ problemIds }) => problemIds.every((id) => course.problemById.has(id)));

async function makePlan(context, child, { course, day, week, now }, transaction) {
  const { models, query, insertMany } = context.database;
  const { progress, adjustment } = moveUpIfFinished(child.progress, { course, day });
  const [{ history = [] } = {}] = await query(
    'SELECT answers AS history FROM unit_histories WHERE child_id = $childId AND unit_id = $unitId',
    { childId: child.id, unitId: progress.unitId },
    transaction,
  );

  const { random = Math.random } = context;
  const state = { course, progress, history, dailyThisWeek: countDots(week), random };
  const plan = { day, sessions: planSessions(state, randomUUID) };

  await insertMany(
    models.PlannedSession,
    plan.sessions.map((session) => ({
      ...session,
      id: session.planId,
      childId: child.id,
      issuedAt: now,
      isSettled: false,
    })),
    transaction,
  );
  await saveProgress(context, child, { progress, adjustment, plan, at: now }, transaction);
  return plan;
}

/** The child's next sessions: the same all day, until a session arrives. */
export async function issuePlan(context, named, timeZone) {
  const course = await context.catalog.current();
  const now = context.clock.now();
  const day = dayIn(timeZone, now);

  return context.database.transaction(async (transaction) => {
    const child = await findChild(context, named, transaction);
    if (!isSlotLive(child.slot, now)) throw new ApiError('slotExpired');

    const week = await readWeek(context, child.id, day, transaction);
    const plan = isStillGood(child.plan, { course, day })
      ? child.plan
      : await makePlan(context, child, { course, day, week, now }, transaction);
    return { day, week, sessions: presentSessions(course, plan.sessions) };
  });
}
