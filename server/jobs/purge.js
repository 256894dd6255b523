import { Op } from 'sequelize';
import { oldestLiveUse } from '../accounts/tokens.js';

const BATCH = 20;

// Foreign keys carry the deletion to every other table. Instances skip each other's rows.
async function purgeBatch(database, table, markedAt) {
  const purged = await database.query(
    `DELETE FROM ${table} WHERE id = ANY (ARRAY(
       SELECT id FROM ${table} WHERE ${markedAt} IS NOT NULL LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
     )) RETURNING id`,
  );
  return purged.length;
}

/** Removes deleted children and accounts, and whatever has expired. Gives true if more is waiting. */
export async function purge({ database, clock }) {
  const { Token, ResetCode } = database.models;
  const now = clock.now();
  await Token.destroy({ where: { lastUsedAt: { [Op.lt]: oldestLiveUse(now) } } });
  await ResetCode.destroy({ where: { expiresAt: { [Op.lt]: now } } });
  // The limiter keeps time by the system's clock.
  await database.query('DELETE FROM rate_limits WHERE expire < $now', { now: Date.now() });

  const children = await purgeBatch(database, 'children', 'deleted_at');
  const parents = await purgeBatch(database, 'parents', 'deletion_requested_at');
  return children === BATCH || parents === BATCH;
}
