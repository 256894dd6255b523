import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runScript } from '../../test/support/runScript.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const slots = (...args) =>
  runScript(['server/commands/slots.js', ...args], { DATABASE_URL: server.databaseUrl });

const MONTH_MS = 30.44 * 24 * 60 * 60 * 1000;

async function slotsOf({ api }) {
  const monthsLeft = (time) => Math.round((Date.parse(time) - Date.now()) / MONTH_MS);
  const { body } = await api.get('/slots');
  return body.slots.map(({ status, expiresAt }) => `${status} for ${monthsLeft(expiresAt)}`);
}

test('a slot is granted, renewed, ended and renewed again', async () => {
  const family = await server.signUp();
  for (const [command, options, expected] of [
    ['grant', ['--months', '3'], 'active for 3'],
    ['renew', ['--months', '2'], 'active for 5'],
    ['end', [], 'expired for 0'],
    ['renew', ['--months', '1'], 'active for 1'],
  ]) {
    await slots(command, family.email.toUpperCase(), ...options);
    assert.deepEqual(await slotsOf(family), [expected]);
  }
});

test('with several slots, one must be named', async () => {
  const family = await server.signUp();
  await family.addChild();
  const spare = await family.grantSlot();

  const { code, stderr } = await slots('end', family.email);
  assert.equal(code, 1);
  assert.match(stderr, /--slot.*Mina.*no child/s);

  await slots('end', family.email, '--slot', spare.id.slice(0, 8));
  assert.deepEqual(await slotsOf(family), ['active for 12', 'expired for 0']);
  assert.match((await slots('list')).stdout, new RegExp(`${spare.id} +expired`));
});

test('an unknown email or a bad number of months is explained', async () => {
  assert.match((await slots('grant', 'no@example.com', '--months', '1')).stderr, /^No account has/);
  assert.match((await slots('grant', 'no@example.com', '--months', '1.5')).stderr, /from 1 to 120/);
});
