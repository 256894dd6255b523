import { createApp } from './createApp.js';
import { prepareDatabase } from './database/prepareDatabase.js';
import { listen } from './http/listen.js';
import { scheduleJobs } from './jobs/scheduleJobs.js';

/** Takes what `createApp` takes, but for the database, which it opens. Resolves once it answers. */
export async function startServer(services) {
  const { settings, logger } = services;
  const database = await prepareDatabase(settings);
  const app = createApp({ ...services, database });
  const { context } = app.locals;

  let listener;
  try {
    await context.catalog.current();
    listener = await listen(app, settings);
  } catch (error) {
    await database.close();
    throw error;
  }
  const stopJobs = scheduleJobs(context);
  logger.info({ port: listener.port }, 'listening');

  async function shutDown() {
    stopJobs();
    await listener.close();
    await context.background.settled();
    await database.close();
    logger.info('stopped');
  }

  let stopping;
  return { port: listener.port, context, stop: () => (stopping ??= shutDown()) };
}
