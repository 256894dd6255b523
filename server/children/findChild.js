import { uuid } from '@tenleaf/rules/schemas';
import { object } from 'yup';
import { ApiError } from '../http/errors.js';

/** The parameters of a path that starts with `/children/:id`. */
export const childParams = object({ id: uuid() });

// In SQL, since every practice call runs it and Sequelize takes longer to build a join than to run it.
const CHILD_WITH_SLOT = `
  SELECT id, parent_id AS "parentId", slot_id AS "slotId", nickname, avatar_key AS "avatarKey",
    school_grade AS "schoolGrade", recommended_grade AS "recommendedGrade",
    current_unit_id AS "currentUnitId", read_aloud AS "readAloud", wait_for_next AS "waitForNext",
    progress, plan, created_at AS "createdAt",
    (SELECT json_build_object(
       'id', id, 'productId', product_id, 'expiresAt', expires_at, 'skipsGrace', skips_grace
     ) FROM slots WHERE id = slot_id) AS slot
  FROM children WHERE id = $childId AND parent_id = $parentId AND deleted_at IS NULL`;

/** The family's own child, with their `slot`. In a transaction, the child is locked until it ends. */
export async function findChild({ database }, { parentId, childId }, transaction) {
  const sql = transaction ? `${CHILD_WITH_SLOT} FOR UPDATE` : CHILD_WITH_SLOT;
  const [row] = await database.query(sql, { parentId, childId }, transaction);
  if (!row) throw new ApiError('childNotFound');

  const { slot, ...fields } = row;
  const child = database.models.Child.build(fields, { isNewRecord: false, raw: true });
  return Object.assign(child, { slot: { ...slot, expiresAt: new Date(slot.expiresAt) } });
}

/** The child that a request names, as `findChild` takes it. */
export const namedChild = ({ caller, params }) => ({
  parentId: caller.parentId,
  childId: params.id,
});
