import { startDevServer } from '../../dev/server/startDevServer.js';
import { createApiClient } from './apiClient.js';
import { createCaughtMailer, createTestClock } from './standIns.js';
import { createTestDatabase } from './testDatabase.js';
import { signUpFamily } from './testFamily.js';

/**
 * Starts the real server on a free loopback port and a throwaway database.
 *
 * - `now` stops the clock at that time.
 * - `settings` overrides the server's: `webFolder` serves a web build, `databaseUrl` shares another
 *   server's database, and `poolSize` is 1 so that a query which forgets its transaction hangs.
 * - Anything else replaces that service: `mailer`, `logger`, `purchaseVerifier` or `admit`.
 */
export async function startTestServer({ now, settings, ...services } = {}) {
  const ownDatabase = settings?.databaseUrl ? null : await createTestDatabase();
  const { port, context, stop } = await startDevServer({
    clock: createTestClock(now),
    mailer: createCaughtMailer(),
    ...services,
    settings: {
      databaseUrl: ownDatabase?.url,
      host: '127.0.0.1',
      port: 0,
      poolSize: 1,
      ...settings,
    },
  });
  // The jobs' first run must not race the test.
  await context.background.settled();

  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    context,
    clock: context.clock,
    mailer: context.mailer,
    database: context.database,
    databaseUrl: context.settings.databaseUrl,
    api: createApiClient(url),
    signUp: (credentials) => signUpFamily({ url, context }, credentials),
    async stop() {
      await stop();
      await ownDatabase?.drop();
    },
  };
}
