import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { statusesOf, times } from '../../test/support/apiClient.js';
import { deviceOfNewChild } from '../../test/support/apiDevice.js';
import { startTestServer } from '../../test/support/testServer.js';
import { networkOf, RATE_LIMITS } from './rateLimits.js';

const server = await startTestServer({ settings: { trustProxy: 1 } });
const twin = await startTestServer({
  settings: { trustProxy: 1, databaseUrl: server.databaseUrl },
});
after(() => twin.stop().then(server.stop));

const HOME = '192.0.2.1';
const ELSEWHERE = '192.0.2.2';

const from = (address, call) => call.set('X-Forwarded-For', address);
const signIn = (api, { email, password }) => api.post('/auth/sign-in', { email, password });
const guess = (api, { email }) => signIn(api, { email, password: 'a wrong guess' });
const useUp = (name, ...subject) =>
  Promise.all(times(RATE_LIMITS[name].points, server.context.rateLimits[name](...subject).spend));

test('instances share one count of wrong passwords, whatever address a caller claims', async () => {
  const family = await server.signUp();
  const guesses = times(12, (turn) =>
    from(`198.51.100.${turn}, ${HOME}`, guess([server, twin][turn % 2].api, family)),
  );
  assert.deepEqual(await statusesOf(guesses), [...Array(10).fill(401), 429, 429]);

  const { body, headers } = await from(HOME, signIn(server.api, family)).expect(429);
  assert.equal(body.error.code, 'rateLimited');
  assert.match(headers['retry-after'], /^[1-9]\d*$/);
});

test("a stranger's guesses don't lock a parent out or stop a child's practice", async () => {
  const { family, play } = await deviceOfNewChild(server);
  await useUp('passwordTries', '127.0.0.1', family.email);
  await useUp('passwordTriesByNetwork', '127.0.0.1');
  await guess(server.api, family).expect(429);
  await guess(server.api, { email: 'other@example.com' }).expect(429);

  await from(ELSEWHERE, signIn(server.api, family)).expect(200);
  await family.signIn();
  await play(7);
});

test('right passwords are not counted', async () => {
  const family = await server.signUp();
  for (let turn = 0; turn < 12; turn += 1) await from(HOME, signIn(server.api, family)).expect(200);
});

test('a signed-in device has ten guesses too, at the gate or at changing the password', async () => {
  const family = await server.signUp();
  await Promise.all(times(10, () => guess(family.api, family).expect(401)));
  await family.api
    .put('/account/password', { currentPassword: 'guess', password: 'purple kettle' })
    .expect(429);
  await family.api.get('/children').expect(200);
});

test('reset mails are limited for the network that asks, and not for the parent', async () => {
  const { email } = await server.signUp();
  const ask = (address) => from(address, server.api.post('/auth/forgot-password', { email }));
  assert.deepEqual(await statusesOf(times(6, () => ask(ELSEWHERE))), [...Array(5).fill(204), 429]);
  await ask(HOME).expect(204);
});

test('sign-ups and reset tries are limited by network', async () => {
  const body = { email: 'new@example.com', password: 'purple kettle', code: '01234567' };
  await useUp('signUpsByNetwork', '192.0.2.3');
  await useUp('resetCallsByNetwork', '192.0.2.3');
  await from('192.0.2.3', server.api.post('/auth/sign-up', body)).expect(429);
  await from('192.0.2.3', server.api.post('/auth/reset-password', body)).expect(429);
  await from(HOME, server.api.post('/auth/sign-up', body)).expect(200);
});

test('feedback is limited by parent', async () => {
  const { api } = await server.signUp();
  const statuses = await statusesOf(
    times(11, () => api.post('/feedback', { text: 'One more thing.' })),
  );
  assert.deepEqual(statuses, [...Array(10).fill(204), 429]);
});

test('the addresses of one IPv6 network count as one', () => {
  assert.equal(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:2:ffff::9'));
  assert.notEqual(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:3::1'));
  assert.equal(networkOf(`::ffff:${HOME}`), HOME);
});
