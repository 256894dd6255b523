import { feedbackSchema } from '@tenleaf/rules/schemas';
import { sendFeedback } from './outbox.js';

export const feedbackRoutes = [
  {
    method: 'post',
    path: '/feedback',
    access: 'signedIn',
    schemas: { body: feedbackSchema },
    async handler(context, { caller, body }) {
      await context.rateLimits.feedback(caller.parentId).spend();
      await sendFeedback(context, caller.parentId, body);
    },
  },
];
