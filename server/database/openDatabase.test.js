import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestDatabase } from '../../test/support/testDatabase.js';
import { openDatabase } from './openDatabase.js';

test('queries are never compiled, which would slow the dashboard on a large database', async (t) => {
  const { url, drop } = await createTestDatabase({ empty: true });
  const database = openDatabase({ databaseUrl: url });
  t.after(() => database.close().then(drop));
  assert.deepEqual(await database.query('SHOW jit'), [{ jit: 'off' }]);
});
