/** Logs the route's pattern, and nothing that the caller wrote: no address, header or body. */
export const logRequests = (logger) => (request, response, next) => {
  const startedAt = performance.now();
  response.once('close', () => {
    const { method } = request;
    const { route } = response.locals;
    const ms = Math.round(performance.now() - startedAt);
    if (response.writableEnded)
      logger.info({ method, route, status: response.statusCode, ms }, 'request');
    else logger.info({ method, route, ms }, 'request dropped');
  });
  next();
};
