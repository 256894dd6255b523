import express from 'express';
import { createCatalog } from './course/catalog.js';
import { ApiError, replyToError } from './http/errors.js';
import { createRateLimits } from './http/rateLimits.js';
import { logRequests } from './http/requestLog.js';
import { API_ROOT, createRouter } from './http/router.js';
import { httpsOnly, securityHeaders } from './http/security.js';
import { serveWebApp } from './http/webApp.js';
import { createBackground } from './jobs/background.js';
import { routes } from './routes.js';

/**
 * Builds the Express app from `{ database, mailer, clock, purchaseVerifier, settings, logger }`.
 * Every handler and command gets these as its `context`, with `catalog`, `rateLimits` and
 * `background`. `admit` is the middleware that decides which connections are served.
 */
export function createApp({ admit = httpsOnly, ...services }) {
  const { database, settings, logger } = services;
  const context = {
    ...services,
    catalog: createCatalog(database),
    rateLimits: createRateLimits(database),
    background: createBackground(logger),
  };

  const app = express();
  app.locals.context = context;
  app.set('trust proxy', settings.trustProxy ?? 0);
  app.set('etag', false);

  app.use(logRequests(logger), securityHeaders, admit);
  app.use(API_ROOT, createRouter(routes, context));
  app.use(serveWebApp(settings.webFolder));
  app.use(() => {
    throw new ApiError('notFound');
  });
  app.use(replyToError(logger));
  return app;
}
