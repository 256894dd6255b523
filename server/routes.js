import { accountRoutes } from './accounts/routes.js';
import { childRoutes } from './children/routes.js';
import { courseRoutes } from './course/routes.js';
import { dashboardRoutes } from './dashboard/routes.js';
import { feedbackRoutes } from './feedback/routes.js';
import { practiceRoutes } from './practice/routes.js';
import { slotRoutes } from './slots/routes.js';

const healthRoute = {
  method: 'get',
  path: '/health',
  access: 'open',
  async handler({ database }) {
    await database.query('SELECT 1');
    return { status: 'ready' };
  },
};

/**
 * Every call of the API, as `{ method, path, access, schemas, handler }`.
 *
 * - `access` is `open`, `signedIn` or `recent`.
 * - `schemas` has a yup object for each of `params`, `query` and `body` that the call reads.
 * - `handler(context, { caller, network, params, query, body })` gives the reply, or nothing for 204.
 */
export const routes = [
  healthRoute,
  ...accountRoutes,
  ...feedbackRoutes,
  ...childRoutes,
  ...slotRoutes,
  ...courseRoutes,
  ...practiceRoutes,
  ...dashboardRoutes,
];
