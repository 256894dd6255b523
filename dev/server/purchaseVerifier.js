const RECEIPT = /^dev:([\w-]{1,64}):(\d{1,14}):(live|ended)$/;

/** Believes any receipt from the dev SlotStore: `dev:<transaction>:<expiry in ms>:<live|ended>`. */
export const devPurchaseVerifier = {
  async verify(receipt) {
    const match = RECEIPT.exec(receipt);
    if (!match) return null;
    const [, transactionId, expiresAt, state] = match;
    return {
      transactionId,
      productId: 'tenleaf.slot.monthly',
      expiresAt: new Date(Number(expiresAt)),
      skipsGrace: state === 'ended',
    };
  },
};
