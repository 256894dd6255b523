import { slotStatus } from '@tenleaf/rules';

export const presentSlot = (slot, now, child = slot.child) => ({
  id: slot.id,
  productId: slot.productId,
  status: slotStatus(slot, now),
  expiresAt: slot.expiresAt,
  skipsGrace: slot.skipsGrace,
  childId: child?.id ?? null,
});
