import { isSlotLive, startProgress } from '@tenleaf/rules';
import { withFamilyLock } from '../accounts/lockFamily.js';
import { ApiError } from '../http/errors.js';
import { listSlots } from '../slots/listSlots.js';
import { findChild } from './findChild.js';

const isFree = (slot, now) => !slot.child && isSlotLive(slot, now);

function placeAtGrade(course, schoolGrade) {
  const progress = startProgress(course, schoolGrade);
  return { progress, recommendedGrade: progress.grade, currentUnitId: progress.unitId, plan: null };
}

export const listChildren = ({ database }, parentId) =>
  database.models.Child.findAll({ where: { parentId }, include: 'slot', order: ['serial'] });

/** Puts a new child in the free slot that lasts longest. */
export async function addChild(context, parentId, profile) {
  const { schoolGrade, readAloud = schoolGrade === 1, waitForNext = false } = profile;
  const place = placeAtGrade(await context.catalog.current(), schoolGrade);
  const now = context.clock.now();

  return withFamilyLock(context, parentId, async (transaction) => {
    const [slot] = (await listSlots(context, parentId, transaction))
      .filter((each) => isFree(each, now))
      .sort((first, second) => second.expiresAt - first.expiresAt);
    if (!slot) throw new ApiError('noFreeSlot');

    const child = await context.database.models.Child.create(
      { ...profile, ...place, readAloud, waitForNext, parentId, slotId: slot.id, createdAt: now },
      { transaction },
    );
    return Object.assign(child, { slot });
  });
}

/** A new school grade places a child again only if they have not practiced yet. */
export async function changeChild(context, whose, changes) {
  const course = await context.catalog.current();

  return context.database.transaction(async (transaction) => {
    const child = await findChild(context, whose, transaction);
    const { schoolGrade = child.schoolGrade } = changes;
    const startsAgain = schoolGrade !== child.schoolGrade && child.progress.sessionsPlayed === 0;
    const place = startsAgain ? placeAtGrade(course, schoolGrade) : {};
    return child.update({ ...changes, ...place }, { transaction });
  });
}

/** Hides the child and frees their slot at once. The purge job removes their records. */
export function deleteChild(context, whose) {
  return context.database.transaction(async (transaction) => {
    const child = await findChild(context, whose, transaction);
    await child.update({ deletedAt: context.clock.now(), slotId: null }, { transaction });
  });
}

export function moveChildToSlot(context, whose, { slotId }) {
  return withFamilyLock(context, whose.parentId, async (transaction) => {
    const child = await findChild(context, whose, transaction);
    if (child.slotId === slotId) return child;

    const slots = await listSlots(context, whose.parentId, transaction);
    const slot = slots.find(({ id }) => id === slotId);
    if (!slot) throw new ApiError('notFound');
    if (!isFree(slot, context.clock.now())) throw new ApiError('slotUnavailable');

    await child.update({ slotId }, { transaction });
    return Object.assign(child, { slot });
  });
}
