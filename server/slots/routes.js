import { text } from '@tenleaf/rules/schemas';
import { object } from 'yup';
import { listSlots } from './listSlots.js';
import { presentSlot } from './present.js';
import { redeemReceipt } from './receipts.js';

const receiptSchema = object({
  receipt: text().required('The receipt is missing.').max(20_000, 'This receipt is too long.'),
});

export const slotRoutes = [
  {
    method: 'get',
    path: '/slots',
    access: 'signedIn',
    async handler(context, { caller }) {
      const slots = await listSlots(context, caller.parentId);
      return {
        slots: slots.map((slot) => presentSlot(slot, context.clock.now())),
        supportEmail: context.settings.supportEmail,
      };
    },
  },
  {
    method: 'post',
    path: '/slots/receipts',
    access: 'signedIn',
    schemas: { body: receiptSchema },
    async handler(context, { caller, body }) {
      return presentSlot(await redeemReceipt(context, caller.parentId, body), context.clock.now());
    },
  },
];
