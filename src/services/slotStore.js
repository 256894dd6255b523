/**
 * The shop that sells slots. An entry point hands one in; with none, the app sells nothing and
 * points to support. A purchase becomes a slot only when the server has verified its receipt.
 *
 * @typedef {{ transactionId: string, receipt: string }} Purchase
 *
 * @typedef {object} SlotStore
 * @property {() => Promise<Purchase[]>} listSlots The purchases that this device knows of.
 * @property {() => Promise<Purchase>} buySlot Rejects with a PurchaseError.
 * @property {() => Promise<Purchase[]>} restore Asks the shop for all that the buyer owns.
 * @property {(listener: (purchase: Purchase) => void) => () => void} onChange
 *   Reports each renewal or expiry, and returns a function that stops listening.
 * @property {Function} [Controls] A component of the shop’s own, shown under the slots.
 */

export class PurchaseError extends Error {
  /** @param {'declined' | 'cancelled'} code */
  constructor(code) {
    super(`The purchase was ${code}.`);
    this.name = 'PurchaseError';
    this.code = code;
  }
}
