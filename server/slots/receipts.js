import { randomUUID } from 'node:crypto';
import { withFamilyLock } from '../accounts/lockFamily.js';
import { ApiError } from '../http/errors.js';
import { listSlots } from './listSlots.js';

/**
 * Turns a purchase into its one slot, or brings that slot's date up to date.
 *
 * A purchase verifier is `verify(receipt)`. It resolves to `{ transactionId, productId, expiresAt,
 * skipsGrace }`, or to null for a receipt that it refuses, and rejects if it could not find out.
 */
export async function redeemReceipt(context, parentId, { receipt }) {
  const { database, clock, purchaseVerifier } = context;
  const purchase = await purchaseVerifier?.verify(receipt);
  if (!purchase) throw new ApiError('purchaseRefused');

  return withFamilyLock(context, parentId, async (transaction) => {
    const [saved] = await database.query(
      `INSERT INTO slots (id, parent_id, product_id, transaction_id, expires_at, skips_grace, created_at)
       VALUES ($id, $parentId, $productId, $transactionId, $expiresAt, $skipsGrace, $now)
       ON CONFLICT (transaction_id) DO UPDATE
         SET product_id = $productId, expires_at = $expiresAt, skips_grace = $skipsGrace
         WHERE slots.parent_id = $parentId
       RETURNING id`,
      { ...purchase, id: randomUUID(), parentId, now: clock.now() },
      transaction,
    );
    if (!saved) throw new ApiError('receiptUsed');
    return (await listSlots(context, parentId, transaction)).find(({ id }) => id === saved.id);
  });
}
