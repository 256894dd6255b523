const VERDICTS = ['receiptUsed', 'purchaseRefused'];

/** Sends each purchase to the server. One that it turns down doesn't hold up the others. */
export async function sendReceipts(api, purchases) {
  const slots = [];
  const refusals = [];
  for (const { receipt } of purchases) {
    try {
      slots.push(await api.sendReceipt(receipt));
    } catch (error) {
      if (!VERDICTS.includes(error.code)) throw error;
      refusals.push(error);
    }
  }
  return { slots, refusals };
}
