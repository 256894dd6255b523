import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { createApiClient, times } from '../../test/support/apiClient.js';
import { createApiDevice } from '../../test/support/apiDevice.js';
import { createTestDatabase } from '../../test/support/testDatabase.js';
import { startTestServer } from '../../test/support/testServer.js';
import { migrate } from './migrate.js';
import { openDatabase } from './openDatabase.js';

const FIXTURES = new URL('../../test/fixtures/server/', import.meta.url);

function withConnection(databaseUrl, work) {
  const database = openDatabase({ databaseUrl });
  return work(database).finally(database.close);
}

async function emptyDatabase(context) {
  const { url, drop } = await createTestDatabase({ empty: true });
  context.after(drop);
  return url;
}

const columnsAt = (url) =>
  withConnection(url, ({ query }) =>
    query(`SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable) AS column
           FROM information_schema.columns WHERE table_schema = 'public' ORDER BY 1`),
  );

test('instances that start together migrate once', async (context) => {
  const url = await emptyDatabase(context);
  await Promise.all(times(4, () => withConnection(url, migrate)));
  const applied = await withConnection(url, ({ query }) =>
    query('SELECT name FROM migrations ORDER BY name'),
  );
  assert.deepEqual(
    applied.map(({ name }) => name),
    readdirSync(new URL('../migrations', import.meta.url)),
  );
});

for (const file of readdirSync(FIXTURES)) {
  test(`the database saved as ${file} opens, and its family carries on`, async (context) => {
    const saved = JSON.parse(gunzipSync(readFileSync(new URL(file, FIXTURES))));
    const [databaseUrl, freshUrl] = [await emptyDatabase(context), await emptyDatabase(context)];
    await withConnection(databaseUrl, ({ sequelize }) =>
      sequelize.query(saved.sql, { type: 'RAW' }),
    );
    await withConnection(freshUrl, migrate);

    const server = await startTestServer({ now: saved.now, settings: { databaseUrl } });
    try {
      // They differ if a released migration was edited instead of followed by a new one.
      assert.deepEqual(await columnsAt(databaseUrl), await columnsAt(freshUrl));
      assert.equal((await server.context.catalog.current()).units.at(-1).grade, 6);
      await server.api.post('/auth/sign-in', saved.login).expect(200);

      const family = { api: createApiClient(server.url, saved.token) };
      const device = createApiDevice({ server, family, child: saved.child });
      await device.put(saved.queued).expect(200);
      await device.play(7);
      const { accuracy } = await device.read('dashboard');
      assert.equal(accuracy.last7Days.correct, saved.accuracy.last7Days.correct + 17);
    } finally {
      await server.stop();
    }
  });
}
