import { withFamilyLock } from './lockFamily.js';

/** Closes every way in at once, and frees the email and the purchases. The purge job does the rest. */
export function deleteAccount(context, parentId) {
  const { Child, ResetCode, Slot, Token } = context.database.models;
  const now = context.clock.now();

  return withFamilyLock(context, parentId, async (transaction, parent) => {
    const ofFamily = { where: { parentId }, transaction };
    await Token.destroy(ofFamily);
    await ResetCode.destroy(ofFamily);
    await Child.update({ deletedAt: now, slotId: null }, ofFamily);
    await Slot.update({ transactionId: null }, ofFamily);
    await parent.update(
      { email: null, passwordHash: null, deletionRequestedAt: now },
      { transaction },
    );
  });
}
