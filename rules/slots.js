export const GRACE_DAYS = 7;

const DAY_MS = 24 * 60 * 60 * 1000;

/** When practice stops. A slot that was ended on purpose has `skipsGrace`. */
export function slotEndsAt({ expiresAt, skipsGrace }) {
  return new Date(new Date(expiresAt).getTime() + (skipsGrace ? 0 : GRACE_DAYS * DAY_MS));
}

export function slotStatus(slot, now) {
  if (now < new Date(slot.expiresAt)) return 'active';
  return now < slotEndsAt(slot) ? 'grace' : 'expired';
}

export const isSlotLive = (slot, now) => slotStatus(slot, now) !== 'expired';
