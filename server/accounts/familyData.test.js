import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refusal, times } from '../../test/support/apiClient.js';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { deviceOfBusyFamily, readFamilyRows } from '../../test/support/familyRows.js';
import { startTestServer } from '../../test/support/testServer.js';
import { purge } from '../jobs/purge.js';

const server = await startTestServer({ now: '2026-10-26T12:00:00Z', settings: { poolSize: 4 } });
after(server.stop);

const neighbor = await deviceOfBusyFamily(server);
const readRows = () => readFamilyRows(server.database);
const purgeInThreeInstances = () => Promise.all(times(3, () => purge(server.context)));

test("the export has each of the family's rows in every table, and no secret", async () => {
  const before = await readRows();
  const { family, child } = await deviceOfBusyFamily(server);
  const { body, text } = await family.api.get('/account/export').expect(200);

  const lists = { ...body, parents: [body.parent] };
  for (const [table, rows] of Object.entries(await readRows())) {
    const name = Object.keys(lists).find(
      (each) => each.toLowerCase() === table.replaceAll('_', ''),
    );
    assert.ok(lists[name]?.length, `${table} is in the export`);
    assert.equal(lists[name].length, rows.length - before[table].length, table);
  }
  assert.deepEqual([body.parent.email, body.children[0].nickname], [family.email, child.nickname]);
  assert.equal(body.sessions[0].day, '2026-10-26');
  assert.equal(
    body.problems.find(({ id }) => id === body.attempts[0].problemId).answer,
    body.attempts[0].given,
  );
  assert.doesNotMatch(text, new RegExp(`argon2|hash"|${neighbor.child.id}`, 'i'));
});

test('a deleted account is closed at once, and leaves nothing in any table', async () => {
  const before = await readRows();
  const device = await deviceOfBusyFamily(server);
  const { api, email, password } = device.family;
  const lateUpload = device.upload(await device.next());

  await api.delete('/account').expect(204);
  await refusal(device.put(lateUpload), 401, 'unauthorized');
  await refusal(server.api.post('/auth/sign-in', { email, password }), 401, 'wrongCredentials');

  await purgeInThreeInstances();
  await refusal(device.put(lateUpload), 401, 'unauthorized');
  assert.deepEqual(await readRows(), before);
});

test('a deleted child is gone at once, leaves nothing, and is not revived by a late upload', async () => {
  const before = await readRows();
  const device = await deviceOfBusyFamily(server);
  const { family, child } = device;
  const lateUpload = device.upload(await device.next());

  await Promise.all([
    device.put(lateUpload),
    family.api.delete(`/children/${child.id}`).expect(204),
  ]);
  await refusal(device.put(lateUpload), 404, 'childNotFound');
  assert.ok(!(await family.api.get('/account/export').expect(200)).text.includes(child.id));

  await purgeInThreeInstances();
  await refusal(device.put(lateUpload), 404, 'childNotFound');
  const left = await readRows();
  const changedTables = Object.keys(left).filter(
    (table) => left[table].length !== before[table].length,
  );
  assert.deepEqual(changedTables.sort(), ['feedback', 'parents', 'reset_codes', 'slots', 'tokens']);
});

test('the email can sign up again at once, and a server purges by itself', async () => {
  const { family } = await deviceOfNewChild(server);
  await family.api.delete('/account').expect(204);
  const again = await server.signUp({ email: family.email });
  await again.api.get('/children').expect(200, { children: [] });

  const isKept = async () => JSON.stringify(await readRows()).includes(family.parentId);
  assert.equal(await isKept(), true);
  await (
    await startTestServer({ clock: server.clock, settings: { databaseUrl: server.databaseUrl } })
  ).stop();
  assert.equal(await isKept(), false);
});
