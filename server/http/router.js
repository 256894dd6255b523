import compression from 'compression';
import { json, Router } from 'express';
import { findCaller } from '../accounts/tokens.js';
import { ApiError } from './errors.js';
import { networkOf } from './rateLimits.js';
import { dropBuiltInNames, validateRequest } from './validate.js';

export const API_ROOT = '/api/v1';

const BODY_LIMIT = '64kb';

/** For each kind of access, the code that a caller is refused with, if they are. */
const REFUSALS = {
  open: () => null,
  signedIn: (caller) => (caller ? null : 'unauthorized'),
  recent: (caller) => REFUSALS.signedIn(caller) ?? (caller.isRecent ? null : 'recentSignInNeeded'),
};

const authenticate = (route, context) => async (request, response, next) => {
  response.locals.route = route.path;
  const token = /^Bearer (\S+)$/i.exec(request.get('authorization'))?.[1];
  const caller = token ? await findCaller(context, token) : null;
  const refusal = REFUSALS[route.access](caller);
  if (refusal) throw new ApiError(refusal);
  response.locals.caller = caller;
  next();
};

const respond = (route, context) => async (request, response) => {
  const input = validateRequest(route.schemas, request);
  const { caller } = response.locals;
  const reply = await route.handler(context, { ...input, caller, network: networkOf(request.ip) });
  if (reply === undefined) response.status(204).end();
  else response.json(reply);
};

export function createRouter(routes, context) {
  const router = Router();
  const readBody = json({ limit: BODY_LIMIT, reviver: dropBuiltInNames });

  router.use(compression(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    router[route.method](
      route.path,
      authenticate(route, context),
      readBody,
      respond(route, context),
    );
  }
  return router;
}
