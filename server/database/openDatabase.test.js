import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { ConnectionError } from 'sequelize';
import { createTestDatabase } from '../../test/support/testDatabase.js';
import { openDatabase } from './openDatabase.js';

test('queries are never compiled, which would slow the dashboard on a large database', async (t) => {
  const { url, drop } = await createTestDatabase({ empty: true });
  const database = openDatabase({ databaseUrl: url });
  t.after(() => database.close().then(drop));
  assert.deepEqual(await database.query('SHOW jit'), [{ jit: 'off' }]);
});

function postgresMessage(type, body) {
  const message = Buffer.from(`${type}....${body}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

test('a connection that is cut as it opens fails its query, and not the process', async (t) => {
  // "Signed in", "ready" and "shutting down", as a busy process reads them: all at once.
  const greeting = Buffer.concat([
    postgresMessage('R', '\0\0\0\0'),
    postgresMessage('Z', 'I'),
    postgresMessage('E', 'SFATAL\0C57P01\0Mterminating connection\0\0'),
  ]);
  const restarting = createServer((socket) => socket.once('data', () => socket.end(greeting)));
  await once(restarting.listen(0, '127.0.0.1'), 'listening');
  const database = openDatabase({
    databaseUrl: `postgres://127.0.0.1:${restarting.address().port}/tenleaf`,
  });
  t.after(() => database.close().then(() => restarting.close()));

  await assert.rejects(database.query('SELECT 1'), ConnectionError);
});
