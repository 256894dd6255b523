import { ApiError } from './api/apiError';
import { sendReceipts } from './sendReceipts';

const api = {
  sendReceipt: async (receipt) =>
    receipt === 'good' ? { id: 'slot' } : Promise.reject(new ApiError({ code: receipt })),
};

it('a receipt that another account used doesn’t hold up the rest', async () => {
  const outcome = await sendReceipts(api, [{ receipt: 'receiptUsed' }, { receipt: 'good' }]);
  expect(outcome).toMatchObject({ slots: [{ id: 'slot' }], refusals: [{ code: 'receiptUsed' }] });
});

it('a receipt that never arrived is not reported as refused', async () => {
  await expect(sendReceipts(api, [{ receipt: 'offline' }])).rejects.toMatchObject({
    code: 'offline',
  });
});
