import { randomUUID } from 'node:crypto';
import { applySession, holdSessionTimes } from '@tenleaf/rules';
import { findChild } from '../children/findChild.js';
import { invalidFields } from '../http/errors.js';
import { countDots, dayIn, readWeek } from './calendar.js';
import { markAttempts } from './markAttempts.js';
import { writeSession } from './writeSession.js';

// No row if the child has no such plan, or if the session is stored already.
const PLAN_OF_NEW_SESSION = `
  SELECT planned.kind, planned.grade, planned.unit_id AS "unitId", planned.lesson_id AS "lessonId",
    planned.problem_ids AS "problemIds", planned.issued_at AS "issuedAt",
    planned.is_settled AS "isSettled", coalesce(gate.is_settled, true) AS "isUnlocked",
    coalesce(answers, '[]') AS history
  FROM planned_sessions planned
  LEFT JOIN unit_histories USING (child_id, unit_id)
  LEFT JOIN planned_sessions gate ON gate.id = planned.opens_after
  WHERE planned.id = $planId AND planned.child_id = $childId
    AND NOT EXISTS (SELECT FROM sessions WHERE child_id = $childId AND client_id = $clientId)`;

async function storeNew(context, { course, child, planned, clientId, body }, transaction) {
  const childId = child.id;
  const upload = holdSessionTimes(body, {
    issuedAt: planned.issuedAt,
    arrivedAt: context.clock.now(),
  });
  const attempts = await markAttempts(context, { course, planned, upload }, transaction);
  const played = {
    id: randomUUID(),
    status: upload.status,
    day: dayIn(upload.timeZone, upload.endedAt),
  };
  const week = await readWeek(context, childId, played.day, transaction);

  const outcome = applySession({
    course,
    progress: child.progress,
    history: planned.history,
    planned,
    session: { ...played, attempts: attempts.filter(({ skipped }) => !skipped) },
    dailyThisWeek: countDots(week),
  });

  const { grade, unitId, lessonId } = planned;
  const { kind, correct, total, unitResult, adjustment } = outcome;
  const seconds = Math.round(attempts.reduce((sum, { ms }) => sum + ms, 0) / 1000);
  const session = {
    ...upload,
    ...played,
    childId,
    clientId,
    grade,
    unitId,
    lessonId,
    kind,
    correct,
    total,
    seconds,
  };
  await writeSession(context, { child, session, attempts, outcome }, transaction);

  if (session.status === 'completed') week.sessions.push({ clientId, kind });
  return { child, session, unitResult, adjustment, week };
}

async function recall(context, { child, clientId }, transaction) {
  const { GradeAdjustment, Session, UnitResult } = context.database.models;
  const session = await Session.findOne({ where: { childId: child.id, clientId }, transaction });
  if (!session) throw invalidFields({ planId: 'No such session was planned for this child.' });

  const ofSession = { where: { sessionId: session.id }, transaction };
  return {
    child,
    session,
    unitResult: await UnitResult.findOne(ofSession),
    adjustment: await GradeAdjustment.findOne(ofSession),
    week: await readWeek(context, child.id, session.day, transaction),
  };
}

/**
 * Stores, marks and judges an ended session in one transaction that locks the child.
 * A `clientId` that is already stored changes nothing, and gets what the first call got.
 */
export async function storeSession(context, named, clientId, body) {
  const course = await context.catalog.current();
  return context.database.transaction(async (transaction) => {
    const child = await findChild(context, named, transaction);
    const bind = { childId: child.id, planId: body.planId, clientId };
    const [planned] = await context.database.query(PLAN_OF_NEW_SESSION, bind, transaction);
    return planned
      ? storeNew(context, { course, child, planned, clientId, body }, transaction)
      : recall(context, { child, clientId }, transaction);
  });
}
