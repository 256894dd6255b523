import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  createApiClient,
  fieldsAtFault,
  refusal,
  statusesOf,
  times,
} from '../../test/support/apiClient.js';
import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer({ now: '2026-10-26T12:00:00Z' });
after(server.stop);
const { api, clock, database } = server;
const password = 'purple kettle drum';

test('a parent signs up, then signs in however the email is cased or spaced', async () => {
  const { body: first } = await api.post('/auth/sign-up', { email: ' Ana@Example.com', password });
  const { body: second } = await api.post('/auth/sign-in', { email: 'ANA@example.com ', password });
  assert.deepEqual(second.parent, { id: first.parent.id, email: 'ana@example.com' });
  for (const { token } of [first, second]) {
    await createApiClient(server.url, token).get('/children').expect(200, { children: [] });
  }
});

test('neither the password nor the token is stored as it is', async () => {
  const { parentId, token } = await server.signUp();
  const parent = await database.models.Parent.findByPk(parentId);
  const stored = await database.models.Token.findOne({ where: { parentId } });
  assert.match(parent.passwordHash, /^\$argon2id\$v=19\$m=19456,t=2/);
  assert.notEqual(stored.hash, token);
});

test('one email makes one account, even from several sign-ups at once', async () => {
  const signUp = () => api.post('/auth/sign-up', { email: 'twice@example.com', password });
  assert.deepEqual(await statusesOf(times(3, signUp)), [200, 409, 409]);
  await refusal(signUp(), 409, 'emailTaken');
});

test('the commonest passwords are refused', async () => {
  for (const common of ['password123', 'QwertyUiop', '00000000']) {
    const call = api.post('/auth/sign-up', { email: 'common@example.com', password: common });
    assert.deepEqual(await fieldsAtFault(call), ['password']);
  }
});

test('a password matches however the keyboard spells its accents', async () => {
  const { email } = await server.signUp({ password: 'caf\u00e9 au lait' });
  await api.post('/auth/sign-in', { email, password: 'cafe\u0301 au lait' }).expect(200);
});

test('a wrong password and an unknown email get the same reply', async () => {
  const { email } = await server.signUp();
  const tryAs = (address) =>
    refusal(api.post('/auth/sign-in', { email: address, password }), 401, 'wrongCredentials');
  assert.deepEqual(await tryAs(email), await tryAs('nobody@example.com'));
});

test('the gate replaces the token, but a wrong password there leaves it alone', async () => {
  const family = await server.signUp();
  const before = family.api;
  await before.post('/auth/sign-in', { email: family.email, password }).expect(401);
  await before.get('/children').expect(200);
  await family.signIn();
  await before.get('/children').expect(401);
  await family.api.get('/children').expect(200);
});

test('signing out ends that token alone, and it does not get in the way of signing in', async () => {
  const family = await server.signUp();
  const otherDevice = await family.signInElsewhere();
  await family.api.post('/auth/sign-out').expect(204);
  await family.api.get('/children').expect(401);
  await otherDevice.get('/children').expect(200);
  await family.signIn();
});

test('changing the password needs the current one, and ends the other tokens', async () => {
  const family = await server.signUp();
  const otherDevice = await family.signInElsewhere();
  const change = (currentPassword) =>
    family.api.put('/account/password', { currentPassword, password });

  assert.deepEqual(await fieldsAtFault(change('not the one')), ['currentPassword']);
  await otherDevice.get('/children').expect(200);

  await change(family.password).expect(204);
  await family.api.get('/children').expect(200);
  await otherDevice.get('/children').expect(401);
  await api.post('/auth/sign-in', { email: family.email, password: family.password }).expect(401);
  await api.post('/auth/sign-in', { email: family.email, password }).expect(200);
});

test('a token lasts while it is used, and expires after 90 days of rest', async () => {
  const family = await server.signUp();
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [91, 401],
  ]) {
    clock.advance({ days });
    await family.api.get('/children').expect(status);
  }
});
