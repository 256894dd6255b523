import { after, test } from 'node:test';
import { withPostgres } from '../../dev/server/localPostgres.js';
import { refusal } from '../../test/support/apiClient.js';
import { createCaughtLog } from '../../test/support/standIns.js';
import { startTestServer } from '../../test/support/testServer.js';
import { openDatabase } from './openDatabase.js';

const server = await startTestServer({ logger: createCaughtLog().logger });
after(server.stop);

const name = server.database.sequelize.getDatabaseName();
const asOperator = (sql) => withPostgres((postgres) => postgres.query(sql));
const cutConnections = (which = 'true') =>
  asOperator(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
              WHERE datname = '${name}' AND application_name = 'tenleaf' AND ${which}`);

test('while the database is away calls get a 503, and afterwards they work again', async () => {
  const family = await server.signUp();
  const { email, password } = family;

  await asOperator(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await cutConnections();
  while ((await server.api.get('/health')).ok);
  await refusal(server.api.get('/health'), 503, 'unavailable');
  await refusal(family.api.get('/children'), 503, 'unavailable');
  await refusal(server.api.post('/auth/sign-in', { email, password }), 503, 'unavailable');

  await asOperator(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  await server.api.get('/health').expect(200);
  await family.signIn();
});

test('a connection cut in mid-transaction changes nothing, and the pool recovers', async (context) => {
  // Sequelize warns that it could not roll back.
  context.mock.method(console, 'warn', () => {});
  const family = await server.signUp();
  const child = await family.addChild();
  const other = openDatabase({ databaseUrl: server.databaseUrl });
  context.after(other.close);

  await other.transaction(async (transaction) => {
    await other.models.Child.findByPk(child.id, { transaction, lock: true });
    const blocked = refusal(family.api.delete(`/children/${child.id}`), 503, 'unavailable');
    while (!(await cutConnections(`wait_event_type = 'Lock'`)).length);
    await blocked;
  });
  await family.api.get('/children').expect(200, { children: [child] });
});
