import { randomBytes } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { digest } from '../digest.js';

const RECENT_MINUTES = 15;
const UNUSED_DAYS = 90;

/** A token that was last used before this has expired. */
export const oldestLiveUse = (now) => subDays(now, UNUSED_DAYS);

/** Signs a parent in. Only the token's hash is kept. */
export async function issueToken({ database, clock }, parent, transaction) {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now();
  await database.models.Token.create(
    { hash: digest(token), parentId: parent.id, signedInAt: now, lastUsedAt: now },
    { transaction },
  );
  return { token, parent };
}

/** Who holds this token, as `{ parentId, email, tokenHash, isRecent }`, or null. */
export async function findCaller({ database, clock }, token) {
  const now = clock.now();
  const hash = digest(token);
  const [found] = await database.query(
    `SELECT parent_id, auth_subject, signed_in_at, last_used_at
     FROM tokens JOIN parents ON parents.id = parent_id
     WHERE hash = $hash AND deletion_requested_at IS NULL`,
    { hash },
  );
  if (!found || found.last_used_at < oldestLiveUse(now)) return null;

  // Once a day is exact enough, and spares every other call a write.
  if (found.last_used_at < subDays(now, 1)) {
    await database.models.Token.update({ lastUsedAt: now }, { where: { hash } });
  }
  return {
    parentId: found.parent_id,
    email: found.auth_subject,
    tokenHash: hash,
    isRecent: found.signed_in_at >= subMinutes(now, RECENT_MINUTES),
  };
}

export async function endToken({ database }, { tokenHash }, transaction) {
  await database.models.Token.destroy({ where: { hash: tokenHash }, transaction });
}
