import { addMonths } from 'date-fns/addMonths';

/** A slot from the operator, with no purchase behind it. */
export function grantSlot({ database, clock }, parentId, { months }) {
  const now = clock.now();
  return database.models.Slot.create({
    parentId,
    productId: 'granted',
    expiresAt: addMonths(now, months),
    skipsGrace: false,
    createdAt: now,
  });
}

/** Adds months to what is left of a slot, or to today if nothing is. */
export const renewSlot = ({ clock }, slot, { months }) =>
  slot.update({
    expiresAt: addMonths(Math.max(slot.expiresAt, clock.now()), months),
    skipsGrace: false,
  });

/** Ends a slot now, with no grace. */
export const endSlot = ({ clock }, slot) =>
  slot.update({ expiresAt: new Date(Math.min(slot.expiresAt, clock.now())), skipsGrace: true });
