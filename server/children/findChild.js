import { uuid } from '@tenleaf/rules/schemas';
import { object } from 'yup';
import { ApiError } from '../http/errors.js';

/** The parameters of a path that starts with `/children/:id`. */
export const childParams = object({ id: uuid() });

/** The family's own child, with their `slot`. In a transaction, the child is locked until it ends. */
export async function findChild({ database }, { parentId, childId }, transaction) {
  const { Child } = database.models;
  const child = await Child.findOne({
    where: { id: childId, parentId },
    include: 'slot',
    transaction,
    lock: transaction && { level: transaction.LOCK.UPDATE, of: Child },
  });
  if (!child) throw new ApiError('childNotFound');
  // After waiting for the lock, PostgreSQL reads the child again but not what was joined to them.
  child.slot ??= await child.getSlot({ transaction });
  return child;
}

/** The child that a request names, as `findChild` takes it. */
export const namedChild = ({ caller, params }) => ({
  parentId: caller.parentId,
  childId: params.id,
});
