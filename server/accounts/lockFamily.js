import { ApiError } from '../http/errors.js';

/** Runs `work(transaction, parent)` as the only change under way to this family's account. */
export function withFamilyLock({ database }, parentId, work) {
  return database.transaction(async (transaction) => {
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const parent = await database.models.Parent.findByPk(parentId, { transaction, lock });
    if (!parent) throw new ApiError('unauthorized');
    return work(transaction, parent);
  });
}
