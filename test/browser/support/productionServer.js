import { startProductionProcess } from '../../support/productionProcess.js';
import { runToEnd } from '../../support/runScript.js';
import { createTestDatabase } from '../../support/testDatabase.js';

/** `npm run build && npm start`, on a throwaway database. */
export async function startProductionServer() {
  await runToEnd(['scripts/buildWeb.mjs'], { EXPO_PUBLIC_API_URL: '' });
  const database = await createTestDatabase();
  const server = await startProductionProcess(database.url);

  return {
    url: server.url,
    grantSlot: (email) =>
      runToEnd(['server/commands/slots.js', 'grant', email, '--months', '1'], {
        DATABASE_URL: database.url,
      }),
    stop: () => server.stop().then(database.drop),
  };
}
